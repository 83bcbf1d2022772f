import { API_BASE } from '@swimtrack/api/endpoint';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import type { ServerContext, ServerSettings } from '../context.ts';
import type { Database } from '../db/database.ts';
import { createAuth } from '../features/accounts/auth.ts';
import { createApi } from './api.ts';
import { createWebApp } from './web-app.ts';

export async function createApp(database: Database, settings: ServerSettings, now = () => new Date()) {
  const context: ServerContext = { ...database, settings, now, auth: await createAuth(database) };
  return new Hono().use(compress()).route(API_BASE, createApi(context)).route('/', createWebApp());
}
