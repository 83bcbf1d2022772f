import type { Line } from '@swimtrack/core/printed/line';
import { readReport, type ReportRow } from '@swimtrack/core/printed/report';
import { reportKindOf } from '@swimtrack/core/printed/title';
import type { Batch, MeetResults } from '../batch.ts';
import type { ReadContext } from '../read-context.ts';
import { documentOfEntries } from './entries.ts';
import { leaveUnread } from './meet-facts.ts';
import { linesOfPages } from './page-lines.ts';
import type { Page } from './positioned-text.ts';
import { meetsOfRows } from './results.ts';
import { isTeamManagerReport, readMeetResults, readTopTimes } from './team-manager.ts';
import { isTeamUnifyReport, readTeamUnify } from './team-unify.ts';
import { readTimeline } from './timeline.ts';
import { meetsOfReport, type ReportedSwim } from './times-report.ts';

const asBatches = (meets: MeetResults[]): Batch[] => meets.map((meet) => ({ kind: 'meet', meet }));

const isTimeline = (page: readonly Line[]) =>
  page.some(({ isTitle, text }) => isTitle && reportKindOf(text) === 'timeline');

/** Null when the pages are none of the reports that meet and team programs print. */
export function readPrintedPages(pages: Page[], context: ReadContext): Batch[] | null {
  const lines = linesOfPages(pages);
  const swims = readTimesReport(lines, context);
  return swims ? asBatches(meetsOfReport(swims, context)) : readMeetReport(lines, context);
}

/** Null when the pages are not a team's report of times. */
export function readTimesReport(pages: Iterable<Line[]>, context: ReadContext): ReportedSwim[] | null {
  const [first = []] = pages;
  if (isTeamManagerReport(first, 'Top Times')) return readTopTimes([...pages].flat(), context);
  if (isTeamManagerReport(first, 'Individual Meet Results'))
    return readMeetResults([...pages].flat(), context);
  return isTeamUnifyReport(first) ? readTeamUnify([...pages].flat(), context) : null;
}

/** Reads the pages of results, a heat sheet, a psych sheet or a timeline, or of a packet that joins them. */
export function readMeetReport(pages: Iterable<Line[]>, context: ReadContext): Batch[] | null {
  const timelinePages: Line[][] = [];
  function* otherLines() {
    for (const page of pages) {
      if (isTimeline(page)) timelinePages.push(page);
      else yield* page;
    }
  }
  const report = readReport(otherLines());
  const timeline = timelinePages.length > 0 ? readTimeline(timelinePages, context) : null;
  const rowsOf = (kind: ReportRow['kind']) => report.rows.filter((row) => row.kind === kind);
  const results = rowsOf('results');
  const heats = rowsOf('heatSheet');
  const [entry, ...entries] = heats.length > 0 ? heats : rowsOf('psychSheet');
  if (results.length === 0 && !entry && !timeline && !(report.title.kind && report.hasEvents)) return null;

  for (const { line, reason } of report.unread) leaveUnread(line, reason, context);
  for (const { line } of rowsOf(null))
    leaveUnread(line, 'No heading says whether this time is a seed or a result', context);
  for (let row = 0; row < report.divingRows; row++) context.skip('diving');
  if (results.length > 0) return asBatches(meetsOfRows(results, context));
  const sheet = entry && documentOfEntries([entry, ...entries], context);
  const document =
    sheet && timeline
      ? { ...sheet, events: timeline.events, sessions: timeline.sessions }
      : (sheet ?? timeline);
  return document ? [{ kind: 'document', document }] : [];
}
