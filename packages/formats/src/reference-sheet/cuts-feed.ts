import type { FileCut, CutsFacts } from '@swimtrack/api/file-rows';
import { bandName } from '@swimtrack/core/age-group';
import { STANDARD_TYPES } from '@swimtrack/core/standards/publication';
import { formatTime } from '@swimtrack/core/time';
import type { Batch, MeetDocument, Reading } from '../batch.ts';
import { tooFast } from '../meet/times.ts';
import type { ReadOptions } from '../options.ts';
import { ask } from '../question.ts';
import { ReadError } from '../read-error.ts';
import { dateReader } from '../sheet/dates.ts';
import { feedBatch, readChoice } from './facts.ts';

function optionFacts(options: ReadOptions): CutsFacts {
  const { qualifyFrom, qualifyTo, meetDate, entryDeadline: deadline, season, publisher, lsc, zone } = options;
  const dates = Object.entries({
    "the qualifying window's start": qualifyFrom,
    "the qualifying window's end": qualifyTo,
    "the meet's date": meetDate,
    'the entry deadline': deadline,
  });
  const readDate = dateReader(
    dates.map(([, text]) => text ?? ''),
    options.dateOrder,
  );
  const [validFrom, validTo, meetStart, entryDeadline] = dates.map(
    ([place, text]) => text && readDate({ text, place }),
  );
  const type = readChoice({ text: options.type ?? '', place: 'the type' }, STANDARD_TYPES);
  return {
    name: options.standards,
    type,
    season,
    publisher,
    lsc,
    zone,
    validFrom,
    validTo,
    meetStart,
    entryDeadline,
  };
}

/** An event file's deadline and window are guesses, which nobody confirms in an import. */
function factsOf({ publication, eventFile }: MeetDocument, options: ReadOptions): CutsFacts {
  const given = optionFacts(options);
  return {
    ...given,
    ...publication,
    ...(eventFile && { meetStart: given.meetStart ?? eventFile.startDate }),
  };
}

function faultOf({ event, course, timeCs, ceilingCs }: FileCut): string | null {
  if (ceilingCs !== null && ceilingCs >= timeCs)
    return `the ${event} ${course} ceiling is not faster than the cut, ${formatTime(timeCs)}`;
  return course && tooFast(event, course, timeCs);
}

/**
 * Turns the cuts in a reading into a feed, for an import. A sheet can be corrected, so any fault refuses it. A PDF or
 * event file cannot, so its faulty times are left out and named; it is imported only where `standards` names it.
 */
export async function withCutsAsFeed(reading: Reading, options: ReadOptions): Promise<Reading> {
  const isSheet = reading.format !== 'printed' && reading.format !== 'events';
  if (reading.format === 'feed') return reading;
  const notes = [...reading.notes];
  const skipped = { ...reading.skipped };

  function isSound(cut: FileCut): boolean {
    const fault = faultOf(cut);
    if (!fault) return true;
    const place = `${cut.sex} ${bandName(cut)}`;
    if (isSheet && !options.skipImpossible) throw new ReadError(fault, place, ask('skipImpossible'));
    skipped['impossible time'] = (skipped['impossible time'] ?? 0) + 1;
    notes.push(`${place}: ${fault}.`);
    return false;
  }

  function asFeed(document: MeetDocument): Batch {
    const [unread] = reading.unread ?? [];
    if (isSheet && unread) throw new ReadError(unread.reason);
    const facts = factsOf(document, options);
    if (!facts.name || !(isSheet || options.standards))
      throw new ReadError('this looks like time standards, but nothing names them', null, ask('standards'));
    const [open] = document.questions ?? [];
    if (open) throw new ReadError(open.message, null, open.question);
    const tables = Map.groupBy(
      document.standards.filter(isSound),
      (cut) => `${cut.course} ${cut.sex} ${bandName(cut)}`,
    );
    const sets = [...tables.values()].map((cuts) => ({
      course: cuts[0]?.course,
      sex: cuts[0]?.sex,
      ageGroup: cuts[0] && bandName(cuts[0]),
      times: cuts.map(({ event, level, timeCs, ceilingCs }) => ({ event, level, timeCs, ceilingCs })),
    }));
    if (sets.length === 0) throw new ReadError('the file holds no cuts');
    return feedBatch({ publications: [{ ...facts, sets }] });
  }

  const holdsCuts = (batch: Batch) =>
    batch.kind === 'document' && (batch.document.kind === 'standards' || batch.document.standards.length > 0);
  const read = await Array.fromAsync(reading.batches());
  if (!read.some(holdsCuts)) return reading;
  const batches = read.map((batch) =>
    batch.kind === 'document' && holdsCuts(batch) ? asFeed(batch.document) : batch,
  );
  notes.push(...(reading.unread ?? []).map(({ text, reason }) => `Not read, ${reason}: ${text}`));
  return { ...reading, batches: () => batches, notes, skipped };
}
