import type { Course } from '@swimtrack/core/event';
import { relayAge, type RelayRace } from '@swimtrack/core/relays/relay';
import { cutsFor } from '@swimtrack/core/standards/cuts';
import { isLadderEdition, motivationalOn } from '@swimtrack/core/standards/editions';
import { ladderAt } from '@swimtrack/core/standards/ladder';
import { useCatalogue, usePublication } from '@/resources/standards';
import { useToday } from '@/sync/today';
import type { RelayMember } from './member';
import { useRelayChoices } from './relay-choices';

/** The standards that the relays are shown against. The builder works without them while they are absent. */
export function useRelayStandards(available: readonly RelayMember[], race: RelayRace, course: Course) {
  const { publicationId } = useRelayChoices();
  const catalogue = useCatalogue();
  const inForce = motivationalOn(catalogue.data ?? [], useToday());
  const others = (catalogue.data ?? []).filter(
    (each) => each.hasRelays && !isLadderEdition(each) && each.courses.includes(course),
  );
  const chosen = others.find(({ id }) => id === publicationId) ?? inForce;
  const { data: publication, error } = usePublication(chosen?.id);
  const { event, sex } = race;
  const age = relayAge(race, available);
  return {
    options: inForce ? [inForce, ...others] : others,
    chosen,
    publication,
    failed: !publication && error !== null,
    cuts: publication ? cutsFor(publication, { sex, course, age }, event) : [],
    ladderOf: (timeCs: number) =>
      publication ? ladderAt(publication, sex, { min: age, max: age }, { event, course, timeCs }) : null,
  };
}

export type RelayStandards = ReturnType<typeof useRelayStandards>;
