import { readEventName } from '@swimtrack/core/printed/event-heading';
import { textOf, type Line, type Word } from '@swimtrack/core/printed/line';
import { holdsOutcome, isOutcome, outcomesIn } from '@swimtrack/core/printed/outcome';
import { readPrintedDate } from '@swimtrack/core/printed/title';
import type { Round } from '@swimtrack/core/swim';
import type { ReadContext } from '../read-context.ts';
import { leaveUnread, sexOf } from './meet-facts.ts';
import { NOT_TOLD_APART, type ReportedSwim } from './times-report.ts';

const headingsIn = (lines: readonly Line[]) =>
  lines.find(({ text }) => /^Athlete Name Event Trial Prelim\.? Finals Pos\b/.test(text));

export const isTeamUnifyReport = (firstPage: readonly Line[]): boolean => headingsIn(firstPage) !== undefined;

const ROUNDS: [string, Round][] = [
  ['Trial', 'time-trial'],
  ['Prelim', 'prelim'],
  ['Finals', 'final'],
];
const SEX = /^(Female|Male|Mixed)$/;
/** The browser's own head of a page: "12/9/24, 11:05 PM Club : Swimmer". */
const CLUB = /^[\d/]+, [\d:]+\s?[AP]M (.+) : /;

/**
 * Reads TeamUnify's meet results. A swim takes two lines: swimmer, time, place, age, date and meet, and then
 * the event. A time's round is the heading that it stands under.
 */
export function readTeamUnify(lines: readonly Line[], context: ReadContext): ReportedSwim[] {
  const headings = headingsIn(lines)?.words ?? [];
  const startOf = (heading: string) =>
    headings.find(({ text }) => text.startsWith(heading))?.start ?? Infinity;
  const eventAt = startOf('Event');
  const placeAt = startOf('Pos');
  const pointsAt = startOf('Pts');
  const team = CLUB.exec(lines[0]?.text ?? '')?.[1] ?? null;

  function swimsOf(line: Line, below: readonly Line[]): ReportedSwim[] | null {
    const { words } = line;
    const sexAt = words.findIndex(({ text }) => SEX.test(text));
    const dateAt = words.findIndex(({ text }) => readPrintedDate(text));
    const date = readPrintedDate(words[dateAt]?.text ?? '');
    // A page may end between a swim's two lines, and the browser's foot and head then come between them.
    const next = below.find(
      (each) => Math.abs((each.words[0]?.start ?? 0) - eventAt) < 1 || holdsOutcome(each.text),
    );
    const { event } = readEventName(next && !holdsOutcome(next.text) ? next.text : '');
    const meet = textOf(words.slice(dateAt + 1));
    if (sexAt < 1 || !date || !event || !meet) return null;
    const cells = words.slice(sexAt, dateAt);
    const whole = (word: Word | undefined) => (word && /^\d+$/.test(word.text) ? Number(word.text) : null);
    const sex = sexOf(readEventName(words[sexAt]?.text ?? ''));
    const swimmer = { name: textOf(words.slice(0, sexAt)), sex, age: whole(cells.at(-1)), team };
    const place = whole(cells.find(({ start }) => start >= placeAt - 1 && start < pointsAt));
    const outcomes = outcomesIn(cells.filter(({ start, text }) => start < placeAt - 1 && isOutcome(text)));
    const swims = outcomes.flatMap(({ timeCs, course, start, end }, index) => {
      const round = ROUNDS.findLast(([heading]) => startOf(heading) <= (start + end) / 2)?.[1] ?? null;
      const isLast = index === outcomes.length - 1;
      return timeCs && course
        ? {
            line,
            swimmer,
            event,
            course,
            round,
            timeCs,
            leadOff: false,
            place: isLast ? place : null,
            date,
            meet,
          }
        : [];
    });
    const untimed = outcomes.filter(({ status }) => status);
    untimed.forEach(() => context.skip('no time'));
    return outcomes.length > 0 && swims.length + untimed.length === outcomes.length ? swims : null;
  }

  const swims = lines.flatMap((line, index) => {
    if (!holdsOutcome(line.text)) return [];
    const found = swimsOf(line, lines.slice(index + 1, index + 6));
    if (!found) leaveUnread(line, NOT_TOLD_APART, context);
    return found ?? [];
  });
  // A mixed event hides the sex that the swimmer's other events give.
  const sexes = new Map(swims.flatMap(({ swimmer }) => (swimmer.sex ? [[swimmer.name, swimmer.sex]] : [])));
  for (const { swimmer } of swims) swimmer.sex ??= sexes.get(swimmer.name) ?? null;
  return swims;
}
