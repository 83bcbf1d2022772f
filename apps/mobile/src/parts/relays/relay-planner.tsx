import type { Course } from '@swimtrack/core/event';
import { buildRelays } from '@swimtrack/core/relays/build-relays';
import {
  fitsRelay,
  legEvents,
  RELAY_LETTERS,
  withLock,
  type Relay,
  type RelayLock,
  type RelayRace,
} from '@swimtrack/core/relays/relay';
import { meetsCut } from '@swimtrack/core/standards/cuts';
import { formatTime } from '@swimtrack/core/time';
import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Column, Grid, Row, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { AimChoices, cutOfAim, FASTEST_FIRST } from './aim';
import { useRelayStandards } from './data';
import { LegSheet } from './leg-sheet';
import type { RelayMember } from './member';
import { RelayCard } from './relay-card';
import { useRelayChoices } from './relay-choices';
import { RelayFilters } from './relay-filters';
import { Shortfall } from './shortfall';
import { SquadList } from './squad-list';
import { StandardsNote } from './standards-note';

interface RelayPlannerProps {
  /** With their times in the course of `useRelayChoices`. Keep the array stable. */
  squad: readonly RelayMember[];
  /** A meet's course, in place of the user's choice. */
  fixedCourse?: Course;
  /** One of a meet's events, and the control that chooses it, in place of the filters. Keep `race` stable. */
  event?: { race: RelayRace; choice: ReactNode };
  /** More chips, beside the builder's own. */
  filters?: ReactNode;
  afterRelays?: (relays: Relay[]) => ReactNode;
  actionFor?: (member: RelayMember) => ReactNode;
  /** Under the list of swimmers. */
  children?: ReactNode;
}

type Place = Omit<RelayLock, 'swimmerId'>;

const NO_LOCKS: RelayLock[] = [];

export function RelayPlanner({
  squad,
  fixedCourse,
  event,
  filters,
  afterRelays,
  actionFor,
  children,
}: RelayPlannerProps) {
  const { race: chosenRace, count, course: chosenCourse } = useRelayChoices();
  const race = event?.race ?? chosenRace;
  const course = fixedCourse ?? chosenCourse;
  const [aim, setAim] = useState(FASTEST_FIRST);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [locksByRace, setLocksByRace] = useState<Record<string, RelayLock[]>>({});
  const [openLeg, setOpenLeg] = useState<Place | null>(null);

  const raceKey = JSON.stringify([race, course]);
  const locks = locksByRace[raceKey] ?? NO_LOCKS;
  const setLocks = (next: RelayLock[]) => setLocksByRace({ ...locksByRace, [raceKey]: next });
  const available = squad.filter((member) => fitsRelay(member, race) && !leftOut.includes(member.id));
  const standards = useRelayStandards(available, race, course);
  const cutCs = count > 1 ? cutOfAim(aim, standards.cuts, { event: race.event, course }) : undefined;

  const relays = useMemo(
    () => buildRelays(squad, { ...race, count, cutCs, locks, leftOut }),
    [squad, race, count, cutCs, locks, leftOut],
  );
  const placed = new Set(relays.flatMap((relay) => relay?.legs.map(({ swimmer }) => swimmer) ?? []));
  const underCut = relays.filter((relay) => relay && cutCs && meetsCut(relay.totalCs, cutCs)).length;

  const givenUpCs = useMemo(() => {
    if (count === 1 || cutCs !== undefined || locks.length > 0) return 0;
    const [fastest] = buildRelays(squad, { ...race, count: 1, leftOut });
    return fastest && relays[0] ? relays[0].totalCs - fastest.totalCs : 0;
  }, [squad, race, count, cutCs, locks, leftOut, relays]);

  function lockLeg({ relay, leg }: Place, swimmerId: string | null) {
    const others = locks.filter((lock) => lock.relay !== relay || lock.leg !== leg);
    setLocks(swimmerId ? withLock(others, { relay, leg, swimmerId }) : others);
    setOpenLeg(null);
  }

  const aims = (
    <>
      <AimChoices aim={aim} race={{ event: race.event, course }} onChange={setAim} standards={standards} />
      {filters}
    </>
  );
  return (
    <Grid>
      <Column>
        {event ? (
          <>
            {event.choice}
            <Row wrap>{aims}</Row>
          </>
        ) : (
          <RelayFilters offersCourse={!fixedCourse}>{aims}</RelayFilters>
        )}
        {cutCs !== undefined && (
          <Notice tone={underCut > 0 ? 'success' : 'warning'}>
            {`${underCut} of ${count} relays at or under ${formatTime(cutCs)}`}
          </Notice>
        )}
        {givenUpCs > 0 && (
          <Notice tone="accent">
            {`A gives up ${formatTime(givenUpCs)} so that another relay can swim. Choose "A relay" for the fastest four.`}
          </Notice>
        )}
        {RELAY_LETTERS.slice(0, count).map((letter, index) => {
          const relay = relays[index];
          if (!relay) {
            const spare = available.filter((member) => !placed.has(member));
            return (
              <Shortfall key={letter} letter={letter} race={race} spare={spare} hasLocks={locks.length > 0} />
            );
          }
          return (
            <RelayCard
              key={letter}
              letter={letter}
              relay={relay}
              race={race}
              ladder={standards.ladderOf(relay.totalCs)}
              onPressLeg={(leg) => setOpenLeg({ relay: index, leg })}
            />
          );
        })}
        {afterRelays?.(relays.flatMap((relay) => relay ?? []))}
        {locks.length > 0 && <Button kind="quiet" label="Unlock all legs" onPress={() => setLocks([])} />}
        {placed.size > 0 && <StandardsNote standards={standards} />}
        {openLeg && (
          <LegSheet
            title={`${RELAY_LETTERS[openLeg.relay]} relay, leg ${openLeg.leg + 1}`}
            event={legEvents(race.event)[openLeg.leg] ?? ''}
            available={available}
            isLocked={relays[openLeg.relay]?.legs[openLeg.leg]?.locked ?? false}
            onLock={(swimmerId) => lockLeg(openLeg, swimmerId)}
            onClose={() => setOpenLeg(null)}
          />
        )}
      </Column>
      <Section title="Swimmers">
        {squad.length > 0 && <SquadList {...{ squad, race, leftOut, actionFor }} onLeftOut={setLeftOut} />}
        {children}
      </Section>
    </Grid>
  );
}
