import { API_BASE } from '@swimtrack/api/endpoint';
import { Hono } from 'hono';
import type { ServerContext } from '../context.ts';
import type { ServerSettings } from '../settings.ts';
import type { Database } from '../db/database.ts';
import { openAccounts } from '../account/sign-in/accounts.ts';
import { openStores } from '../account/stores/stores.ts';
import { createApi } from './api.ts';
import { securityHeaders } from './guards.ts';
import { createRateLimits } from './rate-limits.ts';
import { logRequests } from './request-log.ts';
import { createSharedAnswers } from './shared-answers.ts';

export async function createApp(database: Database, settings: ServerSettings, now = () => new Date()) {
  const context: ServerContext = {
    ...database,
    settings,
    now,
    accounts: await openAccounts(database),
    stores: await openStores(settings),
    limitRate: createRateLimits(),
    sharedAnswers: createSharedAnswers(database.db),
  };
  return new Hono().use(logRequests).use(securityHeaders).route(API_BASE, createApi(context));
}
