import { nameWords } from '@swimtrack/core/names';
import { zoneOf } from '@swimtrack/core/lsc';
import { countOf } from '@swimtrack/core/numbers';
import type { Sex } from '@swimtrack/core/sex';
import { parseName } from '@swimtrack/core/written-name';
import type { EntrantOfUnknownSex, MeetResults } from '../batch.ts';
import { pastLimit } from '../limits.ts';
import { affiliationOf, NO_TEAM, type Affiliation } from '../meet/team.ts';
import type { ReadContext } from '../read-context.ts';

/** A swimmer as a line of a report gives them. */
export interface Mention {
  name: string;
  sex: Sex | null;
  age: number | null;
  team: string | null;
}

const MOST_NAMESAKES = 100;

export type Listed = EntrantOfUnknownSex & { sex: Sex | null };

/** A team is printed as a code or a name, with its LSC after a dash: "FAST-AZ", "Camillus Swim Club-NI". */
function affiliationPrinted(printed: string | null): Affiliation {
  if (!printed) return NO_TEAM;
  const [, bare = printed, suffix] = /^(.+)-([A-Z]{2})$/.exec(printed) ?? [];
  const lsc = suffix && zoneOf(suffix) ? suffix : '';
  const name = lsc ? bare : printed;
  return affiliationOf(/^[A-Z\d]{1,5}$/.test(name) ? name : '', name, lsc);
}

/** The swimmers of one printed meet. Lines with the same name, age and team, and no two sexes, are one swimmer. */
export class Roll {
  private readonly byName = new Map<string, { team: string | null; swimmer: Listed }[]>();
  private readonly keys = new Map<string, string>();

  /** Those of a name, with their teams as printed. */
  named(name: string) {
    return this.byName.get(this.keyOf(name)) ?? [];
  }

  find({ name, sex, age, team }: Mention): Listed {
    const namesakes = this.named(name);
    const known = namesakes.find(
      (each) => each.team === team && each.swimmer.age === age && (!sex || (each.swimmer.sex ?? sex) === sex),
    )?.swimmer;
    if (known) {
      known.sex ??= sex;
      return known;
    }
    if (namesakes.length >= MOST_NAMESAKES)
      throw pastLimit('the number of swimmers of one name', MOST_NAMESAKES);
    const { givenName, familyName, middleInitial } = parseName(name);
    const affiliation = affiliationPrinted(team);
    const swimmer: Listed = {
      givenName,
      familyName,
      middleInitial,
      team: affiliation.team,
      lsc: affiliation.lsc,
      preferredName: null,
      sex,
      birthDate: null,
      birthYear: null,
      age,
      memberId: null,
      swims: [],
    };
    namesakes.push({ team, swimmer });
    this.byName.set(this.keyOf(name), namesakes);
    return swimmer;
  }

  /** The user's answer gives the sex of swimmers whose events do not. */
  entrants(context: ReadContext): Pick<MeetResults, 'entrants' | 'entrantsOfUnknownSex'> {
    const entrants: MeetResults['entrants'] = [];
    const entrantsOfUnknownSex: EntrantOfUnknownSex[] = [];
    for (const {
      swimmer: { sex: printed, ...swimmer },
    } of [...this.byName.values()].flat()) {
      const sex = printed ?? context.options.sex;
      if (sex) entrants.push({ ...swimmer, sex });
      else entrantsOfUnknownSex.push(swimmer);
    }
    if (entrantsOfUnknownSex.length === 0) return { entrants };
    const count = countOf(entrantsOfUnknownSex.length, 'swimmer');
    context.note(`${count} swam only in mixed events, and cannot be saved until their sex is given.`);
    return { entrants, entrantsOfUnknownSex };
  }

  private keyOf(name: string): string {
    let key = this.keys.get(name);
    if (key === undefined) this.keys.set(name, (key = nameWords(name).join(' ')));
    return key;
  }
}
