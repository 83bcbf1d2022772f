import {
  changeEntries,
  enterRelays,
  enterSwimmers,
  getClubSdif,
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
import type { Db } from '../../db/tables.ts';
import { withinLimit } from '../../http/list-limits.ts';
import { DONE, onlyPage, route, type SpaceRequest } from '../../http/route.ts';
import { saveSwimmers } from '../saved-swimmers/saved-swimmers.ts';
import { selectCoachedTeams } from '../../browse/teams/coach-grants.ts';
import {
  ensureMeet,
  keyOf,
  readMeetEntries,
  readRelayEntries,
  requireOnList,
  storeEntries,
  storeRelays,
  type SpaceMeet,
} from './entries.ts';
import { readEntryList } from './entry-list.ts';
import { clubSdif, teamSdif } from './sdif-file.ts';
import { setupRoutes } from './setups.ts';
import { entriesSpreadsheet } from './spreadsheet.ts';

type MeetRequest = SpaceRequest & { params: { planId: string } };

const meetOf = ({ space, params }: MeetRequest): SpaceMeet => ({ space, planId: params.planId });

/** With `savedOnly`, a change that arrives late cannot bring back a meet that was removed. */
async function changeMeet(
  request: MeetRequest,
  { savedOnly }: { savedOnly?: boolean },
  change: (db: Db, meet: SpaceMeet) => Promise<unknown>,
) {
  if (savedOnly) await requireOnList(request.db, meetOf(request));
  await ensureMeet(request.db, meetOf(request));
  await change(request.db, meetOf(request));
  return DONE;
}

export const coachRoutes = [
  route(saveRoster, async (request) => {
    const {
      db,
      space,
      now,
      body: { swimmerIds },
    } = request;
    if (swimmerIds.length > 0)
      await withinLimit(request, 'savedSwimmers', () => saveSwimmers(db, space.id, swimmerIds, now()));
    return DONE;
  }),

  route(listCoachedTeams, async ({ db, user }) => onlyPage(await selectCoachedTeams(db, user.id).execute())),

  route(listMeetEntries, async ({ db, space }) => onlyPage(await readMeetEntries(db, { space }))),

  route(enterSwimmers, (request) =>
    changeMeet(request, {}, (db, meet) =>
      withinLimit(request, 'meetEntries', () => storeEntries(db, meet, request.body.swimmers)),
    ),
  ),

  route(changeEntries, (request) =>
    changeMeet(request, { savedOnly: true }, (db, meet) =>
      withinLimit(request, 'meetEntries', () => storeEntries(db, meet, request.body.swimmers)),
    ),
  ),

  route(listEntryLimits, async ({ db, space }) =>
    onlyPage(
      await db
        .selectFrom('entryLimits')
        .select(['planId as id', 'eventLimit'])
        .where('userId', '=', space.id)
        .orderBy('planId')
        .execute(),
    ),
  ),

  route(setEntryLimit, async (request) => {
    const { eventLimit } = request.body;
    await changeMeet(request, request.body, (db, meet) =>
      db
        .insertInto('entryLimits')
        .values({ ...keyOf(meet), eventLimit })
        .onConflict((conflict) => conflict.columns(['userId', 'planId']).doUpdateSet({ eventLimit }))
        .execute(),
    );
    return { eventLimit };
  }),

  route(listRelayEntries, async ({ db, space }) => onlyPage(await readRelayEntries(db, { space }))),

  route(enterRelays, (request) =>
    changeMeet(request, request.body, (db, meet) =>
      withinLimit(request, 'relayLegs', () => storeRelays(db, meet, request.body)),
    ),
  ),

  route(getEntriesSpreadsheet, async (request) =>
    entriesSpreadsheet(await readEntryList(request.db, meetOf(request), dateOf(request.now()))),
  ),

  route(getClubSdif, (request) => clubSdif(request.db, meetOf(request), dateOf(request.now()))),

  route(getEntriesSdif, (request) => {
    const { contactName: name, contactPhone: phone } = request.query;
    return teamSdif(
      request.db,
      meetOf(request),
      request.params.teamId,
      { name, phone },
      dateOf(request.now()),
    );
  }),

  ...setupRoutes,
];
