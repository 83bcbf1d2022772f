import { parseBand } from '@swimtrack/core/age-group';
import type { Course } from '@swimtrack/core/event';
import { RELAY_DISTANCES, type RELAY_STROKES, type RelayRace } from '@swimtrack/core/relays/relay';
import type { EventSex } from '@swimtrack/core/sex';
import { useAtom } from 'jotai';
import { useMemo } from 'react';
import { preferenceAtom } from '@/sync/preference';
import { useSelectedSwimmer } from '@/resources/swimmers';

export interface RelayChoices {
  stroke: (typeof RELAY_STROKES)[number];
  distance: number;
  course: Course;
  sex: EventSex;
  /** A band's name, such as "11-12". */
  ages: string;
  count: 1 | 2 | 3;
  /** Null is the motivational standards in force. */
  publicationId: string | null;
}

const DEFAULTS: RelayChoices = {
  stroke: 'MED-R',
  distance: 200,
  course: 'SCY',
  sex: 'F',
  ages: 'Open',
  count: 1,
  publicationId: null,
};

const chosenAtom = preferenceAtom<Partial<RelayChoices>>('relay-choices', {});

export function useRelayChoices() {
  const [chosen, setChosen] = useAtom(chosenAtom);
  const swimmer = useSelectedSwimmer();
  const choices = { ...DEFAULTS, sex: swimmer?.sex ?? DEFAULTS.sex, ...chosen };
  const { stroke, sex, ages } = choices;
  const distance = Math.min(choices.distance, Math.max(...RELAY_DISTANCES[stroke]));
  const race = useMemo(
    (): RelayRace => ({
      event: `${distance} ${stroke}`,
      sex,
      ageMin: null,
      ageMax: null,
      ...parseBand(ages),
    }),
    [stroke, distance, sex, ages],
  );
  return {
    ...choices,
    distance,
    race,
    choose: (change: Partial<RelayChoices>) => setChosen({ ...chosen, ...change }),
  };
}
