import { clubFeeCents, formatDollars, hasFees, swimmerFeeCents } from '@swimtrack/core/meet-entries/fees';
import { bonusSwims, excessesOf } from '@swimtrack/core/meet-entries/limits';
import { entryProblem, lacksCut } from '@swimtrack/core/meet-entries/offers';
import { hostRelayOf, isAway } from '@swimtrack/core/meet-entries/schedule';
import { countOf } from '@swimtrack/core/numbers';
import { remember } from '@swimtrack/core/standards/remember';
import { joinFacts } from '@/ui/wording';
import { NONE, raceOf, type Entered, type Terms } from './data';
import { loadOf, offersIn, type Member } from './members';

function sumUp(terms: Terms, member: Member, events: readonly string[]) {
  const { eventFile, bonus } = terms.rules;
  const away = terms.awayOf(member.id);
  const races = offersIn(member, events).filter((offer) => !entryProblem('', offer.event, offer, away));
  const relays = terms.relaysOf(member.id).filter(({ host }) => !isAway(away, host));
  const bonuses = bonusSwims(bonus, races);
  const [excess] = excessesOf(terms.rules, loadOf(terms, member, events));
  const isRacing = races.length + relays.length > 0;
  const hosts = races.map(({ host }) => host);
  return {
    /** The entries that the file will hold, in the order swum. */
    races,
    relays,
    bonuses,
    excess,
    isRacing,
    feeCents: isRacing && hasFees(eventFile) ? swimmerFeeCents(eventFile, hosts) : null,
    needsCheck:
      excess !== undefined ||
      races.length + relays.length < events.length + terms.relaysOf(member.id).length ||
      races.some((offer) => lacksCut(offer) && !bonuses.includes(offer)),
  };
}

const summed = remember((terms: Terms) =>
  remember((member: Member) => remember((events: readonly string[]) => sumUp(terms, member, events))),
);

/** What one swimmer's entries come to. An entry works it out again for that swimmer alone. */
export const entriesOf = (terms: Terms, member: Member, events: readonly string[] = NONE) =>
  summed(terms)(member)(events);

export const ownEntries = ({ terms, events }: Entered, member: Member) =>
  entriesOf(terms, member, events.get(member.id));

/** For the whole club, whatever the filters show. */
export function feesLine(entered: Entered, members: Member[]): string | false {
  const { rules, relays } = entered.terms;
  const file = rules.eventFile;
  const racing = members.map((member) => ownEntries(entered, member)).filter(({ isRacing }) => isRacing);
  if (!hasFees(file) || racing.length === 0) return false;
  const swims = racing.map(({ races }) => races.map(({ host }) => host));
  const teams = relays.flatMap((entry) => entry.lineups.map(() => hostRelayOf(file, raceOf(entry))));
  return `club’s fees ${formatDollars(clubFeeCents(file, swims, teams))}`;
}

const hasCuts = ({ offers }: Member) => [...offers.values()].some(({ verdict }) => verdict);

export function tallyLine(entered: Entered, members: Member[]): string {
  const counts = members.map(({ id }) => entered.events.get(id)?.length ?? 0).filter(Boolean);
  const total = counts.reduce((sum, count) => sum + count, 0);
  const toCheck = members.filter((member) => ownEntries(entered, member).needsCheck).length;
  const relayCount = entered.terms.relays.flatMap(({ lineups }) => lineups).length;
  const beforeAny = members.some(hasCuts)
    ? `${members.filter(({ cuts }) => cuts > 0).length} of ${members.length} with a cut`
    : `${countOf(members.length, 'swimmer')}, none entered`;
  return joinFacts(
    total > 0 ? `${countOf(counts.length, 'swimmer')} in ${countOf(total, 'swim')}` : beforeAny,
    relayCount > 0 && countOf(relayCount, 'relay'),
    toCheck > 0 && `${toCheck} to check`,
  );
}
