import { formatDate } from '@swimtrack/core/calendar';
import { eventName } from '@swimtrack/core/event';
import { formatClock, minutesOf } from '@swimtrack/core/meet-day/clock';
import { formatDollars, hasFees, surchargeCents } from '@swimtrack/core/meet-entries/fees';
import { lacksCut, standingLine } from '@swimtrack/core/meet-entries/offers';
import { dayName, type HostEvent } from '@swimtrack/core/meet-entries/schedule';
import { RELAY_LETTERS } from '@swimtrack/core/relays/relay';
import { widthOf } from '@/platform/pdf/lines';
import { PAGE, type Label, type PdfPage } from '@/platform/pdf/page';
import { joinFacts } from '@/ui/wording';
import { entryTime } from '../cells';
import type { Entered } from '../data';
import type { Member } from '../members';
import { ownEntries } from '../tally';

const [INK, MUTED, ACCENT, RULE] = ['#0F1B2D', '#52627A', '#0369A1', '#D9E1EB'];
const MARGIN = 54;
const RIGHT = PAGE.width - MARGIN;
const TABLE = { top: 190, height: 480, rowHeight: 36 };
const COLUMN = { number: MARGIN + 112, event: MARGIN + 152, time: RIGHT - 70 };

interface Line {
  host: HostEvent | null;
  title: string;
  note: string;
  time: string;
  feeCents: number | null;
}

/** A swimmer's races in the order swum, without any that the entries file would leave out. */
function linesOf(entered: Entered, member: Member): Line[] {
  const { races, relays, bonuses } = ownEntries(entered, member);
  const individual = races.map((offer) => ({
    host: offer.host,
    title: eventName(offer.event),
    note: joinFacts(
      bonuses.includes(offer) ? 'Bonus swim' : lacksCut(offer) && 'Without the cut',
      standingLine(offer),
    ),
    time: entryTime(member.meet, offer),
    feeCents: offer.host?.feeCents ?? null,
  }));
  const legs = relays.map(({ host, entry, relay, leg }) => ({
    host,
    title: eventName(entry.event),
    note: `${RELAY_LETTERS[relay]} relay, leg ${leg + 1}`,
    time: '',
    feeCents: null,
  }));
  const turnOf = ({ host }: Line) => (host && entered.terms.rules.eventFile?.events.indexOf(host)) ?? 0;
  return [...individual, ...legs].sort((a, b) => turnOf(a) - turnOf(b));
}

/** Shrinks a long line to fit. */
const fitted = (text: string, size: number, width: number) => Math.min(size, width / widthOf(text, 1));

/** One swimmer's entries on one page. It holds no birth date or member id. */
export function familyPage(entered: Entered, member: Member, today: string): PdfPage {
  const { meet, profile } = member;
  const file = entered.terms.rules.eventFile;
  const lines = linesOf(entered, member);
  const page: PdfPage = { boxes: [], labels: [] };
  function write(
    text: string,
    x: number,
    y: number,
    size: number,
    style: Partial<Label> = {},
    width = RIGHT - x,
  ) {
    if (text)
      page.labels.push({
        text,
        x,
        y,
        size: style.alignRight ? size : fitted(text, size, width),
        color: INK,
        ...style,
      });
  }
  const rule = (y: number) =>
    page.boxes.push({ x: MARGIN, y, width: RIGHT - MARGIN, height: 0.75, color: RULE });
  const [muted, right] = [{ color: MUTED }, { alignRight: true }];

  write(profile.swimmer.name, MARGIN, 84, 26, { bold: true });
  write(meet.name, MARGIN, 110, 15, { bold: true, color: ACCENT });
  write(
    joinFacts(meet.firstDay && `From ${formatDate(meet.firstDay)}`, file?.venue, file?.city),
    MARGIN,
    129,
    11,
    muted,
  );
  if (file) write('Day', MARGIN, TABLE.top - 8, 9, muted);
  write('Event', file ? COLUMN.number : MARGIN, TABLE.top - 8, 9, muted);
  write('Entry time', COLUMN.time, TABLE.top - 8, 9, { ...muted, ...right });
  if (hasFees(file)) write('Fee', RIGHT, TABLE.top - 8, 9, { ...muted, ...right });

  const height = Math.min(TABLE.rowHeight, TABLE.height / lines.length);
  const scale = Math.min(1, height / 28);
  const eventAt = file ? COLUMN.event : MARGIN;
  lines.forEach(({ host, title, note, time, feeCents }, index) => {
    const top = TABLE.top + index * height;
    const [first, second] = [top + height * 0.46, top + height * 0.82];
    const startsAt = file?.sessions.find(({ number }) => number === host?.session)?.startsAt;
    rule(top);
    write(host?.day ? dayName(meet.firstDay, host.day) : '', MARGIN, first, 12 * scale, { bold: true });
    write(startsAt ? `Session at ${formatClock(minutesOf(startsAt))}` : '', MARGIN, second, 9 * scale, muted);
    write(host ? `#${host.number}` : '', COLUMN.number, first, 12 * scale, muted, 36);
    write(title, eventAt, first, 12 * scale, { bold: true });
    write(note, eventAt, second, 9 * scale, muted);
    write(time, COLUMN.time, first, 12 * scale, right);
    write(feeCents ? formatDollars(feeCents) : '', RIGHT, first, 12 * scale, right);
  });

  const bottom = TABLE.top + lines.length * height;
  rule(bottom);
  if (hasFees(file)) {
    const surcharge = surchargeCents(file);
    const words = `Host’s fees${surcharge ? `, with a surcharge of ${formatDollars(surcharge)}` : ''}. Relays are not included.`;
    write(words, MARGIN, bottom + 22, 10, muted);
    write(formatDollars(ownEntries(entered, member).feeCents ?? 0), RIGHT, bottom + 22, 13, {
      bold: true,
      ...right,
    });
  }
  write(
    `Entries as of ${formatDate(today)}. NT is no time. Tell the coach if anything is wrong.`,
    MARGIN,
    PAGE.height - 48,
    9,
    muted,
  );
  return page;
}
