import {
  enterRelays,
  enterSwimmers,
  getEntriesSdif,
  getEntriesSpreadsheet,
  listCoachedTeams,
  listEntryLimits,
  listMeetEntries,
  listRelayEntries,
  saveRoster,
  setEntryLimit,
} from '@swimtrack/api/coach';
import { dateOf } from '@swimtrack/core/calendar';
import type { ServerContext } from '../../context.ts';
import type { Db } from '../../db/tables.ts';
import { DONE, onlyPage, route } from '../../http/route.ts';
import { changeAccount } from '../../account/subscription/plan.ts';
import { saveSwimmers } from '../saved-swimmers/saved-swimmers.ts';
import { selectCoachedTeams } from '../../browse/teams/coach-grants.ts';
import {
  ensurePlan,
  readMeetEntries,
  readRelayEntries,
  storeEntries,
  storeRelays,
  type AccountMeet,
} from './entries.ts';
import { readEntryList } from './entry-list.ts';
import { entriesSdif } from './sdif-file.ts';
import { entriesSpreadsheet } from './spreadsheet.ts';

type MeetRequest = ServerContext & { user: { id: string }; params: { planId: string } };

const meetOf = ({ user, params }: MeetRequest): AccountMeet => ({ userId: user.id, planId: params.planId });

const changeMeet = (request: MeetRequest, change: (db: Db, meet: AccountMeet) => Promise<unknown>) =>
  changeAccount(request, request.user.id, async ({ db }) => {
    await ensurePlan(db, meetOf(request));
    await change(db, meetOf(request));
    return DONE;
  });

export const coachRoutes = [
  route(saveRoster, async ({ user, body: { swimmerIds }, ...context }) => {
    if (swimmerIds.length === 0) return DONE;
    return changeAccount(context, user.id, async ({ db }) => {
      await saveSwimmers(db, user.id, swimmerIds, context.now());
      return DONE;
    });
  }),

  route(listCoachedTeams, async ({ db, user }) => onlyPage(await selectCoachedTeams(db, user.id).execute())),

  route(listMeetEntries, async ({ db, user }) => onlyPage(await readMeetEntries(db, { userId: user.id }))),

  route(enterSwimmers, (request) =>
    changeMeet(request, (db, meet) => storeEntries(db, meet, request.body.swimmers)),
  ),

  route(listEntryLimits, async ({ db, user }) =>
    onlyPage(
      await db
        .selectFrom('entryLimits')
        .select(['planId as id', 'eventLimit'])
        .where('userId', '=', user.id)
        .orderBy('planId')
        .execute(),
    ),
  ),

  route(setEntryLimit, async (request) => {
    await changeMeet(request, (db, meet) =>
      db
        .insertInto('entryLimits')
        .values({ ...meet, ...request.body })
        .onConflict((conflict) => conflict.columns(['userId', 'planId']).doUpdateSet(request.body))
        .execute(),
    );
    return request.body;
  }),

  route(listRelayEntries, async ({ db, user }) => onlyPage(await readRelayEntries(db, { userId: user.id }))),

  route(enterRelays, (request) => changeMeet(request, (db, meet) => storeRelays(db, meet, request.body))),

  route(getEntriesSpreadsheet, async (request) =>
    entriesSpreadsheet(await readEntryList(request.db, meetOf(request), dateOf(request.now()))),
  ),

  route(getEntriesSdif, (request) =>
    entriesSdif(request.db, meetOf(request), request.params.teamId, dateOf(request.now())),
  ),
];
