import { countOf } from '@swimtrack/core/numbers';
import { ReadError } from '@swimtrack/formats/read-error';
import { combineSources } from './combine.ts';
import { swimsOf, type SourceSwim } from './source-swim.ts';
import { isSheet, type Source } from './source.ts';
import { clubsNamedBy } from './withdrawn.ts';

/** The operator's answer, where a file could be a correction or another meet. */
export interface Choice {
  /** The number of the import whose place the file takes. */
  replaces?: number;
  /** The file corrects the races that it holds, however many times that changes. */
  corrects?: boolean;
  /** The file is a meet of its own. */
  separate?: boolean;
}

export const hasChoice = ({ replaces, corrects, separate }: Choice) =>
  Boolean(replaces ?? corrects ?? separate);

/** A file that was read well, and is refused until the operator has chosen what it is. */
export class ChoiceNeeded extends ReadError {}

/** How a file differs from what its meet had before. */
export interface Differences {
  /** How many of its times the meet already has. */
  repeated: number;
  /** The swims, on either side, that would give way. */
  lost: SourceSwim[];
  /** Of those, how many would give way to another time. */
  changed: number;
  /** The earlier swims that stay. */
  kept: SourceSwim[];
  earlier: SourceSwim[];
}

const timeOf = ({ swimmerId, swim }: SourceSwim) => `${swimmerId} ${swim.timeCs}`;
const entryOf = ({ swimmerId, swim }: SourceSwim) => `${swimmerId} ${swim.event}`;
const hasTime = ({ swim }: SourceSwim) => swim.timeCs !== null;

/** Results files are compared with results files, and sheets with sheets. */
export function differencesOf(source: Source, sources: Source[]): Differences {
  const peers = sources.filter((other) => isSheet(other) === isSheet(source));
  if (peers.length === 0) return { repeated: 0, lost: [], changed: 0, kept: [], earlier: [] };
  const earlier = combineSources(peers);
  const later = swimsOf(source);
  const both = combineSources([...peers, source]);
  const [earlierTimes, keptTimes] = [new Set(earlier.map(timeOf)), new Set(both.map(timeOf))];
  const [earlierEntries, laterEntries] = [new Set(earlier.map(entryOf)), new Set(later.map(entryOf))];
  const lost = [...earlier, ...later].filter((swim) => hasTime(swim) && !keptTimes.has(timeOf(swim)));
  return {
    repeated: later.filter((swim) => hasTime(swim) && earlierTimes.has(timeOf(swim))).length,
    lost,
    changed: lost.filter((swim) => earlierEntries.has(entryOf(swim)) && laterEntries.has(entryOf(swim)))
      .length,
    kept: both.filter((swim) => swim.source !== source),
    earlier,
  };
}

/**
 * A correction repeats the times that it does not correct. A file that changes more times than it repeats, or
 * takes swims away and repeats none, may as well be another meet: the afternoon's "Dual Meet" after the morning's.
 * A single changed time is taken as a correction.
 */
export const isInDoubt = ({ repeated, changed, lost }: Differences): boolean =>
  changed > Math.max(repeated, 1) || (repeated === 0 && lost.length > changed);

/** The import that gave most of some swims. */
function mainImportOf(swims: SourceSwim[]): number | undefined {
  const byImport = [...Map.groupBy(swims, ({ source }) => source.importId)];
  return byImport.sort(([, a], [, b]) => b.length - a.length)[0]?.[0];
}

/** The earlier import that a file contradicts most. */
export function rivalOf({ lost, earlier }: Differences): number | undefined {
  const entries = new Set(lost.map(entryOf));
  return mainImportOf(earlier.filter((swim) => entries.has(entryOf(swim)))) ?? mainImportOf(earlier);
}

export const questionFor = ({ meet }: Source, rival: string, agreed: number, disagreed: number) =>
  `this could be a correction of "${meet.name}" (${rival}) or another meet of that name: ` +
  `the two agree on ${countOf(agreed, 'swim')} and disagree on ${disagreed}. Import it again with`;

export const SEPARATE = '--separate    if it is another meet';

export function askWhichItIs(source: Source, differences: Differences): ChoiceNeeded {
  const { repeated, lost, kept } = differences;
  const rival = rivalOf(differences);
  const others = kept.filter((swim) => swim.source.importId === rival).length;
  const isInThisFile = rival === source.importId;
  const lines = [
    questionFor(source, isInThisFile ? 'earlier in this file' : `import ${rival}`, repeated, lost.length),
    !isInThisFile && `--replaces ${rival}  if it takes the place of all of import ${rival}`,
    SEPARATE,
    (isInThisFile || others > 0) &&
      '--corrects    if it corrects the races that it holds, and the rest stands',
  ];
  return new ChoiceNeeded(lines.filter(Boolean).join('\n    '));
}

/** A reissue cannot take back a whole race, since it then looks like a part of the meet. The operator is told. */
export function noteOnKeptRaces(
  source: Source,
  { repeated, kept, earlier }: Differences,
): string | undefined {
  if (isSheet(source) || repeated === 0) return undefined;
  const isOfNamedClub = clubsNamedBy({ meet: source.meet, later: swimsOf(source), earlier });
  const times = new Set(swimsOf(source).map(timeOf));
  const left = kept.filter((swim) => !swim.swim.leadOff && hasTime(swim) && !times.has(timeOf(swim)));
  if (left.length === 0 || !left.every(isOfNamedClub) || mainImportOf(left) === source.importId)
    return undefined;
  return (
    `kept ${countOf(left.length, 'swim')} of import ${mainImportOf(left)} that this file does not give. ` +
    `If this is the whole meet, import it again with --replaces ${mainImportOf(left)}`
  );
}
