import { CUT_OFF } from '@swimtrack/core/own-cuts/limits';
import type { CutsFacts } from '@swimtrack/api/file-rows';
import { OPEN_BAND } from '@swimtrack/core/age-group';
import type { Batch, MeetDocument } from '../batch.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import { byEvent, cutsOf, type Figure } from './figures.ts';
import { SLOWER_THAN } from './levels.ts';
import { unsaid, type Race } from './race.ts';

interface FoundTime {
  race: Race;
  timeCs: number;
  facts: CutsFacts;
  place: string;
  page: number | null;
  isOfLevel?: boolean;
}

interface Collected {
  facts: CutsFacts;
  figures: Figure[];
  questions: NonNullable<MeetDocument['questions']>;
}

/** "Cut Off" heads the too-fast limits where the table has other times too, and otherwise the cuts. */
function settleCutOffs(figures: Figure[]): Figure[] {
  const isCeiling = figures.some(({ level }) => level !== CUT_OFF);
  return figures.map((each) =>
    each.level === CUT_OFF && !each.isOfLevel ? { ...each, level: 'Qualifying', isCeiling } : each,
  );
}

/** "Slower Than" heads the too-fast limits where most of its times are faster than those beside them. */
function settleSlowerThan(figures: Figure[]): Figure[] {
  const isUnsettled = ({ level, isOfLevel }: Figure) => level === SLOWER_THAN && !isOfLevel;
  if (!figures.some(isUnsettled)) return figures;
  const votes = byEvent(figures).flatMap((ofEvent) => {
    const [own, other] = [ofEvent.find(isUnsettled), ofEvent.find((each) => !isUnsettled(each))];
    return own && other ? own.timeCs < other.timeCs : [];
  });
  const isCeiling = votes.filter(Boolean).length > votes.length / 2;
  return figures.map((each) =>
    isUnsettled(each)
      ? { ...each, level: 'Qualifying', isCeiling }
      : { ...each, isCeiling: each.isCeiling && !isCeiling },
  );
}

/** Gathers the times of any layout into a document for each publication, with what is still to be asked. */
export class CutsCollector {
  private readonly context: ReadContext;
  private readonly titles: string;
  private readonly publications = new Map<string | undefined, Collected>();

  constructor(context: ReadContext, titles: string) {
    this.context = context;
    this.titles = titles;
  }

  add({ race, timeCs, facts, place, page, isOfLevel }: FoundTime): void {
    const collected = this.publications.get(facts.name) ?? { facts: {}, figures: [], questions: [] };
    this.publications.set(facts.name, collected);
    // A fact may be written once, in any row; two rows may not disagree on it.
    for (const [fact, value] of Object.entries(facts) as [keyof CutsFacts, string | undefined][]) {
      if (value && (collected.facts[fact] ??= value) !== value)
        throw new ReadError(`an earlier row gives these standards another ${fact}`, place);
    }
    const name = facts.name ?? '';
    for (const { cause, question } of unsaid(race, `${this.titles} ${name}`)) {
      if (collected.questions.every((asked) => asked.question.option !== question.option))
        collected.questions.push({ message: `${place}: ${cause}`, question });
    }
    const unnamed = /bonus/i.test(name) && !/qualif/i.test(name) ? 'Bonus' : 'Qualifying';
    collected.figures.push({
      sex: race.sex ?? null,
      ...OPEN_BAND,
      ...race.band,
      event: race.event,
      course: race.course ?? null,
      level: race.level ?? unnamed,
      isCeiling: race.isCeiling ?? false,
      isOfLevel,
      timeCs,
      place,
      page,
    });
  }

  batches(): Batch[] {
    return [...this.publications.values()].map(({ facts, figures, questions }) => ({
      kind: 'document',
      document: {
        kind: 'standards',
        meet: null,
        entries: [],
        events: [],
        sessions: [],
        standards: cutsOf(settleSlowerThan(settleCutOffs(figures)), this.context),
        publication: facts,
        questions,
      },
    }));
  }
}
