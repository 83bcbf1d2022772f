import type { MeetResults } from '@swimtrack/formats/batch';
import type { Database } from '../../../db/database.ts';
import type { Row } from '../../../db/tables.ts';
import { feedEntrantId } from '../../identity/entrant.ts';
import type { SwimRow } from '../swim-row.ts';
import { ChoiceNeeded, questionFor, SEPARATE } from './conflict.ts';
import { isSameResult, pairSwims, type RaceSwim } from './race.ts';
import { ageInFile, swimsOf, type SourceSwim } from './source-swim.ts';
import type { Source } from './source.ts';
import { withdrawnSwims } from './withdrawn.ts';

type Swimmers = Map<string, Pick<Row<'swimmers'>, 'sex' | 'birthDate'>>;

function asRaceSwim(row: SwimRow, swimmers: Swimmers, meet?: MeetResults): RaceSwim & { row: SwimRow } {
  const { sex = 'F', birthDate = null } = swimmers.get(row.swimmerId) ?? {};
  return {
    row,
    swim: { ...row, dq: row.dq === 1, leadOff: row.leadOff === 1 },
    swimmerId: row.swimmerId,
    sex,
    age: (meet && ageInFile({ age: null, birthDate, birthYear: null }, meet)) ?? row.age,
    teamId: row.teamId,
    team: null,
    format: 'feed',
  };
}

/**
 * Sets the swims that a meet's files give beside those that the feed gave. The last import wins, so the feed's give
 * way only to a results file that is being imported now (`news`), by the same rule as another file's would.
 */
export function againstFeed(
  swims: SourceSwim[],
  feedRows: SwimRow[],
  swimmers: Swimmers,
  news: Source | undefined,
) {
  if (feedRows.length === 0) return { unmatched: swims, matched: [], corrected: [], withdrawn: [] };
  const earlier = feedRows.map((row) => asRaceSwim(row, swimmers, news?.meet));
  const pairs = pairSwims(swims, earlier);
  const later = swims.filter(({ source }) => source === news);
  return {
    /** The files' swims that the feed does not have. */
    unmatched: swims.filter((swim) => !pairs.has(swim)),
    /** The feed's swims that a file has too. */
    matched: [...pairs.values()].map(({ row }) => row),
    corrected: later.flatMap((swim): [SourceSwim, SwimRow][] => {
      const row = pairs.get(swim)?.row;
      return row && !isSameResult(row, swim.swim) ? [[swim, row]] : [];
    }),
    withdrawn: news ? withdrawnSwims({ meet: news.meet, later, earlier, pairs }).map(({ row }) => row) : [],
  };
}

/** Refuses a results file that changes more of the feed's times than it repeats, as `isInDoubt` does between files. */
export async function checkAgainstFeed({ db }: Database, source: Source, meetId: string): Promise<void> {
  const rows = await db
    .selectFrom('swims')
    .selectAll()
    .where('meetId', '=', meetId)
    .where('entrantId', 'like', `${feedEntrantId('')}%`)
    .execute();
  if (rows.length === 0) return;
  const { matched, corrected } = againstFeed(swimsOf(source), rows, new Map(), source);
  const changed = corrected.filter(([{ swim }, row]) => swim.timeCs !== row.timeCs).map(([, row]) => row);
  const repeated = matched.length - changed.length;
  if (changed.length <= Math.max(repeated, 1)) return;
  const importId = changed[0]?.importId;
  throw new ChoiceNeeded(
    [
      questionFor(source, `import ${importId}`, repeated, changed.length),
      `--replaces ${importId}  if it corrects the races that it holds`,
      SEPARATE,
    ].join('\n    '),
  );
}
