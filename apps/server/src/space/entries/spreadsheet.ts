import { isTyped, type AccountSwim } from '@swimtrack/api/account-swims';
import type { EntriesFile } from '@swimtrack/api/coach';
import { formatAgeRange } from '@swimtrack/core/age';
import { eventName } from '@swimtrack/core/event';
import { formatDollars } from '@swimtrack/core/meet-entries/fees';
import { standingLine } from '@swimtrack/core/meet-entries/offers';
import { hostRelayOf, type HostEvent } from '@swimtrack/core/meet-entries/schedule';
import { slugOf } from '@swimtrack/core/names';
import { legEvents } from '@swimtrack/core/relays/relay';
import { relayEntryOf } from '@swimtrack/core/season-planning/entries';
import { reasonFor } from '@swimtrack/core/season-planning/reason';
import { ageAtMeet } from '@swimtrack/core/season-planning/verdict';
import type { Standing } from '@swimtrack/core/swim';
import { formatTime } from '@swimtrack/core/time';
import { entryNotes } from './entry-notes.ts';
import {
  entriesOf,
  relayName,
  requireWithinLimit,
  type Entry,
  type EntryList,
  type ListedSwimmer,
} from './entry-list.ts';

/** Headings with their widths in characters. */
const SWIMMER = { 'Family name': 18, 'Given name': 16, Sex: 5, Age: 9 };
const PROOF = { Time: 10, Course: 8, Source: 24, 'Swum at': 36, Date: 12, Round: 15 };
const INDIVIDUAL = { ...SWIMMER, Team: 24, Event: 12, ...PROOF, Status: 44, Cut: 10, Reason: 120 };
const HOST = { Number: 9, Day: 5, Session: 8, Fee: 9 };
const RELAYS = { Relay: 32, Letter: 7, 'Entry time': 22, Leg: 14, ...SWIMMER, ...PROOF, Problem: 60 };

const timeText = (timeCs: number | null) => (timeCs === null ? 'NT' : formatTime(timeCs));

function swimmerCells({ meet }: EntryList, swimmer: ListedSwimmer | undefined): string[] {
  if (!swimmer) return ['No swimmer', '', '', ''];
  const age = ageAtMeet(meet, swimmer);
  return [swimmer.familyName, swimmer.givenName, swimmer.sex, age ? formatAgeRange(age) : ''];
}

function proofCells(swim: Standing<AccountSwim> | null | undefined, timeCs?: number | null): string[] {
  if (!swim) return ['NT', '', '', '', '', ''];
  const source = swim.file
    ? 'From a results file'
    : swim.unofficial
      ? 'UNOFFICIAL (typed in)'
      : 'Meet results';
  const round = swim.leadOff ? 'relay lead-off' : (swim.round ?? '');
  return [formatTime(timeCs ?? swim.timeCs), swim.course, source, swim.meetName, swim.date, round];
}

function standingCells({ today }: EntryList, swimmer: ListedSwimmer, { offer, problem, isBonus }: Entry) {
  if (!offer) return ['Not offered', '', problem ?? ''];
  const { verdict, isTooFast } = offer;
  const status = standingLine(offer);
  return [
    problem && !isTooFast ? 'Away' : isBonus ? `Bonus swim: ${status}` : status,
    verdict ? formatTime(verdict.cut.timeCs) : '',
    verdict ? reasonFor(verdict, swimmer, today) : (problem ?? ''),
  ];
}

const hostCells = (host: HostEvent | null | undefined, feeCents = host?.feeCents) =>
  host
    ? [host.number, String(host.day ?? ''), host.session ?? '', feeCents ? formatDollars(feeCents) : '']
    : [];

const individualRows = (list: EntryList): string[][] =>
  list.swimmers.flatMap((swimmer) =>
    entriesOf(list, swimmer).map((entry) => [
      ...swimmerCells(list, swimmer),
      swimmer.swimmer.teamName ?? '',
      eventName(entry.event),
      ...proofCells(entry.offer?.swim, entry.offer?.timeCs),
      ...standingCells(list, swimmer, entry),
      ...hostCells(entry.offer?.host),
    ]),
  );

const relayRows = (list: EntryList): string[][] =>
  list.relays.flatMap((relay) => {
    const { swims, timeCs, problems } = relayEntryOf(list.meet, relay, relay.legs, list.rules.eventFile);
    const host = hostRelayOf(list.rules.eventFile, relay);
    const total = timeText(timeCs) + (swims.some((swim) => swim && isTyped(swim)) ? ' UNOFFICIAL' : '');
    return legEvents(relay.event).map((event, leg) => [
      relayName(relay),
      relay.letter,
      total,
      `${leg + 1}: ${eventName(event)}`,
      ...swimmerCells(list, relay.legs[leg]),
      ...proofCells(swims[leg]),
      problems.length > 0 ? `Cannot be entered: ${problems.join('; ')}` : '',
      ...hostCells(host, leg === 0 ? host?.feeCents : null),
    ]);
  });

/** Every cell is typed and formatted as text, so that no name becomes a formula and no time a time of day. */
const sheetOf = (sheet: string, widths: Record<string, number>, rows: string[][]) => ({
  sheet,
  stickyRowsCount: 1,
  columns: Object.values(widths).map((width) => ({ width })),
  data: [Object.keys(widths), ...rows].map((row, index) =>
    row.map((value) => ({
      value,
      type: String,
      format: '@',
      ...(index === 0 && { fontWeight: 'bold' as const }),
    })),
  ),
});

export async function entriesSpreadsheet(list: EntryList): Promise<EntriesFile> {
  const { default: writeWorkbook } = await import('write-excel-file/node');
  requireWithinLimit(list);
  const host = list.rules.eventFile && HOST;
  const sheets = [sheetOf('Entries', { ...INDIVIDUAL, ...host }, individualRows(list))];
  if (list.relays.length > 0) sheets.push(sheetOf('Relays', { ...RELAYS, ...host }, relayRows(list)));
  return {
    name: `${slugOf(list.meet.name)}-entries.xlsx`,
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    base64: (await writeWorkbook(sheets).toBuffer()).toString('base64'),
    notes: entryNotes(list, 'Cannot be entered'),
  };
}
