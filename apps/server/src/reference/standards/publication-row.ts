import type { FeedPublication } from '@swimtrack/api/feed/standards';
import { zoneOf } from '@swimtrack/core/lsc';
import { slugOf } from '@swimtrack/core/names';
import { seasonInName } from '@swimtrack/core/standards/editions';
import type { Tables } from '../../db/tables.ts';

type PublicationRow = Omit<Tables['publications'], 'bundled'>;
type Facts = Omit<FeedPublication, 'sets'>;

const withoutYears = (name: string) => slugOf(name.replace(/\b(19|20)\d\d(\s*[-–/]\s*\d{2,4})?\b/g, ''));

const agrees = (given: string | null | undefined, stored: string | null) => !given || given === stored;

/**
 * A publication's row. Without an id it is known by its name: it adds to the stored edition of that name and
 * season, or else joins the series whose editions differ from it only in their years.
 */
function publicationRow(facts: Facts, namesakes: PublicationRow[]): PublicationRow {
  const { name, season } = facts;
  const givenLsc = facts.lsc?.toUpperCase();
  const editions = facts.id
    ? []
    : namesakes.filter((other) => agrees(givenLsc, other.lsc) && agrees(facts.type, other.type));
  const same = editions.find((other) => slugOf(other.name) === slugOf(name) && agrees(season, other.season));
  const sibling = same ?? editions[0];
  const lsc = givenLsc ?? sibling?.lsc ?? null;
  const zone = facts.zone ?? sibling?.zone ?? zoneOf(lsc);
  const type = facts.type ?? sibling?.type ?? (lsc ? 'lsc' : zone ? 'zone' : 'championship');
  const owner = [type, lsc].filter(Boolean).join(' ');
  return {
    id:
      facts.id ??
      same?.id ??
      slugOf(`${owner} ${name.slice(0, 100)} ${season && !name.includes(season) ? season : ''}`),
    name,
    type,
    lsc,
    zone,
    series: facts.series ?? sibling?.series ?? slugOf(`${owner} ${withoutYears(name)}`),
    shortName: facts.shortName ?? sibling?.shortName ?? null,
    publisher: facts.publisher ?? sibling?.publisher ?? null,
    season: season ?? same?.season ?? seasonInName(name),
    confirmed: Number(facts.confirmed ?? same?.confirmed ?? true),
    validFrom: facts.validFrom ?? same?.validFrom ?? null,
    validTo: facts.validTo ?? same?.validTo ?? null,
    meetStart: facts.meetStart ?? same?.meetStart ?? null,
    entryDeadline: facts.entryDeadline ?? same?.entryDeadline ?? null,
    note: facts.note ?? same?.note ?? null,
  };
}

/** Makes the rows of publications in turn, each knowing of the stored ones and of those before it. */
export function publicationRowMaker(stored: PublicationRow[]): (facts: Facts) => PublicationRow {
  const byName = Map.groupBy(stored, ({ name }) => withoutYears(name));
  return (facts) => {
    const namesakes = byName.get(withoutYears(facts.name)) ?? [];
    const row = publicationRow(facts, namesakes);
    byName.set(withoutYears(facts.name), [...namesakes.filter(({ id }) => id !== row.id), row]);
    return row;
  };
}
