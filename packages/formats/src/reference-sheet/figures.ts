import type { FileCut } from '@swimtrack/api/file-rows';
import { bandName } from '@swimtrack/core/age-group';
import { formatTime } from '@swimtrack/core/time';
import type { ReadContext } from '../read-context.ts';

/** One time in a table of cuts, with what it is for. */
export interface Figure extends Omit<FileCut, 'ceilingCs'> {
  /** The time is a too-fast limit. */
  isCeiling: boolean;
  /** The limit is for its own level alone, as it shares a row with that level's cut. */
  isOfLevel?: boolean;
  place: string;
  page: number | null;
}

const groups = <Item>(items: Item[], keyOf: (item: Item) => unknown) =>
  [...Map.groupBy(items, (item) => JSON.stringify(keyOf(item))).values()] as [Item, ...Item[]][];

function leaveOut(figure: Figure, cause: string, context: ReadContext): void {
  const { sex, event, course, timeCs, page, place } = figure;
  const text = [sex, bandName(figure), event, course, formatTime(timeCs)].filter(Boolean).join(' ');
  context.leaveUnread({ page, text, reason: `${place}: ${cause}` });
}

/** Where two times claim one cut, neither is taken. */
function agreedFigure([first, ...repeats]: [Figure, ...Figure[]], context: ReadContext): Figure[] {
  const rivals = repeats.filter(({ timeCs }) => timeCs !== first.timeCs);
  const cause = `a second ${first.event} time for the same course, sex, ages and level: ${first.place} has ${formatTime(first.timeCs)}`;
  for (const rival of rivals) leaveOut(rival, cause, context);
  return rivals.length === 0 ? [first] : [];
}

/** A too-fast limit that names no level of its own is for them all. */
function cutsOfEvent(figures: Figure[], context: ReadContext): FileCut[] {
  const distinct = groups(figures, ({ level, isCeiling }) => [level, isCeiling]).flatMap((same) =>
    agreedFigure(same, context),
  );
  const cuts = distinct.filter(({ isCeiling }) => !isCeiling);
  const levels = new Set(cuts.map(({ level }) => level));
  const ceilings = new Map(distinct.flatMap((each) => (each.isCeiling ? [[each.level, each]] : [])));
  const general = [...ceilings.values()].find(
    ({ level, isOfLevel }) => !isOfLevel && (level === 'Qualifying' || !levels.has(level)),
  );
  if (cuts.length === 0 && general) context.skip('too-fast limit without a cut');
  return cuts.map(({ sex, ageMin, ageMax, event, course, level, timeCs }) => ({
    sex,
    ageMin,
    ageMax,
    event,
    course,
    level,
    timeCs,
    ceilingCs: (ceilings.get(level) ?? general)?.timeCs ?? null,
  }));
}

export const byEvent = (figures: Figure[]): Figure[][] =>
  groups(figures, ({ sex, ageMin, ageMax, event, course }) => [sex, ageMin, ageMax, event, course]);

/** Puts each too-fast limit with its cut, and drops repeats. Unlikely times stay, for the user to check. */
export const cutsOf = (figures: Figure[], context: ReadContext): FileCut[] =>
  byEvent(figures).flatMap((ofEvent) => cutsOfEvent(ofEvent, context));
