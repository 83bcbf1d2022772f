import { bandName } from '@swimtrack/core/age-group';
import { formatDate } from '@swimtrack/core/calendar';
import type { BoardRecord } from '@swimtrack/core/club/record-board';
import { eventName } from '@swimtrack/core/event';
import { groupsOf } from '@swimtrack/core/groups';
import { sexName, SEXES } from '@swimtrack/core/sex';
import { formatTime } from '@swimtrack/core/time';
import { firstLinesOf, widthOf } from '@/platform/pdf/lines';
import { PAGE, type Label, type PdfPage } from '@/platform/pdf/page';
import { LIGHT_COLORS as ink } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import { holderNames, isTypedMark } from './wording';

const LEFT = 30;
const WIDTH = PAGE.width - 2 * LEFT;
const TOP = 140;
const TABLE_HEIGHT = 606;
const MOST_ROWS = 20;
const EVENT_WIDTH = 92;
const SIDE = (WIDTH - EVENT_WIDTH) / 2;
const TIME_WIDTH = 70;
const NAME_WIDTH = SIDE - TIME_WIDTH - 8;

type BoardRow = [BoardRecord, ...BoardRecord[]];

/** The holder and year, in smaller type where a relay or a tie needs two lines. */
function holderLabels(record: BoardRecord, x: number, middle: number): Label[] {
  const names = holderNames(record);
  const years = new Set(record.holders.flatMap(({ date }) => date?.slice(0, 4) ?? []));
  const facts = joinFacts([...years].join(', '), record.holders.some(isTypedMark) && 'typed in');
  const isShort = widthOf(names, 11) <= NAME_WIDTH;
  const size = isShort ? 11 : 7.5;
  const lines = firstLinesOf(names, size, NAME_WIDTH, 2);
  const top = middle - (lines.length > 1 ? 6 : 0) + (facts ? 0 : 4);
  return [
    ...lines.map((text, at) => ({ text, x, y: top + at * 8, size, bold: true, color: ink.text })),
    ...(facts ? [{ text: facts, x, y: middle + 11, size: 8, color: ink.muted }] : []),
  ];
}

function wallPage(club: string, rows: BoardRow[], today: string): PdfPage {
  const [{ band, course }] = rows[0] as BoardRow;
  const onAccent = { bold: true, color: ink.onAccent };
  const sideAt = (index: number) => LEFT + EVENT_WIDTH + index * SIDE;
  const title = firstLinesOf(club, 14, WIDTH, 1).join('');
  const page: PdfPage = {
    boxes: [{ x: 0, y: 0, width: PAGE.width, height: 104, color: ink.accent }],
    labels: [
      { text: title, x: LEFT, y: 44, size: 14, ...onAccent },
      { text: `${bandName(band)} records`, x: LEFT, y: 82, size: 32, ...onAccent },
      { text: course, x: LEFT + WIDTH, y: 82, size: 32, alignRight: true, ...onAccent },
      ...SEXES.map((sex, at) => ({
        text: sexName(sex, band.ageMax),
        x: sideAt(at) + TIME_WIDTH,
        y: TOP - 8,
        size: 13,
        bold: true,
        color: ink.accent,
      })),
      { text: `As of ${formatDate(today)}`, x: LEFT, y: PAGE.height - 26, size: 8, color: ink.muted },
    ],
  };
  const height = Math.min(46, TABLE_HEIGHT / rows.length);
  rows.forEach((records, index) => {
    const y = TOP + index * height;
    const middle = y + height / 2;
    const [{ event, sex }] = records;
    const words = firstLinesOf(`${sex === 'X' ? 'Mixed ' : ''}${eventName(event)}`, 11, EVENT_WIDTH - 6, 2);
    if (index % 2 === 0) page.boxes.push({ x: LEFT, y, width: WIDTH, height, color: ink.background });
    words.forEach((text, at) =>
      page.labels.push({
        text,
        x: LEFT + 6,
        y: middle + 10 + 12 * at - 6 * words.length,
        size: 11,
        bold: true,
        color: ink.muted,
      }),
    );
    for (const record of records) {
      const x = sideAt(record.sex === 'M' ? 1 : 0) + TIME_WIDTH;
      page.labels.push(
        {
          text: formatTime(record.timeCs),
          x: x - 8,
          y: middle + 5,
          size: 14,
          bold: true,
          alignRight: true,
          color: ink.text,
        },
        ...holderLabels(record, x, middle),
      );
    }
  });
  return page;
}

/** A page for each age group of one course, with girls and boys side by side. */
export const wallPages = (club: string, records: readonly BoardRecord[], today: string): PdfPage[] =>
  groupsOf(records, ({ band }) => bandName(band)).flatMap((ofBand) => {
    const rows = groupsOf(ofBand, ({ event, sex }) => `${event} ${sex === 'X'}`);
    const pageCount = Math.ceil(rows.length / MOST_ROWS);
    const perPage = Math.ceil(rows.length / pageCount);
    return Array.from({ length: pageCount }, (_, at) =>
      wallPage(club, rows.slice(at * perPage, (at + 1) * perPage), today),
    );
  });
