import { formatDate } from '@swimtrack/core/calendar';
import { eventName } from '@swimtrack/core/event';
import { groupsOf } from '@swimtrack/core/groups';
import { countOf } from '@swimtrack/core/numbers';
import { isWithdrawal } from '@swimtrack/core/own-times/kept-swims';
import { writtenAs } from '@swimtrack/core/own-times/who-is-who';
import { progressionOf } from '@swimtrack/core/progression';
import { ordinal } from '@swimtrack/core/ranking';
import { outcomeText } from '@swimtrack/core/swim';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { describePerson } from '@/parts/files/is-this';
import { answerIsThis } from '@/resources/name-answers';
import type { SwimmerProfile } from '@/resources/swimmers';
import type { Yardsticks } from '@/resources/yardsticks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import { changeOf, meaningOf } from './meaning';
import { isTicked, type OfferedSwim } from './offer';
import { TickRow } from './tick-row';
import type { SwimmerOffer } from './use-review';

export interface Ticks {
  toggled: ReadonlySet<string>;
  onToggle: (swimId: string) => void;
  yardsticks: Yardsticks | undefined;
  /** Where the files hold several meets, each row names its own. */
  namesMeets: boolean;
}

function SwimRow({
  row,
  after,
  first,
  ticks,
}: {
  row: OfferedSwim;
  after: SwimmerProfile;
  first: boolean;
  ticks: Ticks;
}) {
  const { swim, problem } = row;
  const { yardsticks } = ticks;
  const meaning = useMemo(
    () => yardsticks && meaningOf(swim.id, after, yardsticks),
    [swim.id, after, yardsticks],
  );
  const notes = [
    changeOf(row),
    ticks.namesMeets && joinFacts(swim.course, swim.meetName, formatDate(swim.date)),
  ].filter(Boolean);
  const outcome = (
    <Column gap="none" style={styles.outcome}>
      <Text variant="heading" style={styles.digits}>
        {isWithdrawal(swim) ? '–' : outcomeText(swim)}
      </Text>
      {swim.place !== null && (
        <Text variant="small" tone="muted">
          {ordinal(swim.place)}
        </Text>
      )}
    </Column>
  );
  return (
    <TickRow
      first={first}
      isTicked={isTicked(row, ticks.toggled)}
      onPress={problem ? undefined : () => ticks.onToggle(swim.id)}
      trailing={outcome}
    >
      <Text bold>
        {[eventName(swim.event), swim.leadOff ? 'relay lead-off' : swim.round?.replace('time-', 'time ')]
          .filter(Boolean)
          .join(', ')}
      </Text>
      {meaning && (
        <Text variant="small" tone={meaning.isGood ? 'success' : 'muted'}>
          {meaning.text}
        </Text>
      )}
      {notes.length > 0 && (
        <Text variant="small" tone={problem ? 'warning' : 'muted'}>
          {notes.join('\n')}
        </Text>
      )}
    </TickRow>
  );
}

const ROWS_AT_A_TIME = 25;

export function SwimmerSwims({
  offer: { after, rows, known, entrants },
  ticks,
}: {
  offer: SwimmerOffer;
  ticks: Ticks;
}) {
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const { id, name } = after.swimmer;
  const disown = () =>
    Promise.all(groupsOf(entrants, writtenAs).map(([person]) => answerIsThis(id, person, false)));
  // Not asked of someone who has just been added from this file.
  const mayBeAnother =
    rows.length > 0 && entrants.some((entrant) => entrant.name !== name || after.swims.length > rows.length);
  const already =
    known.length > 0
      ? `${countOf(known.length, 'swim')} already here`
      : rows.length === 0 && 'No swims in this file';
  return (
    <Column gap="sm" style={styles.section} testID={`offer-${name}`}>
      <Row spread wrap gap="xs">
        <Text variant="heading" role="heading" aria-level={2}>
          {name}
        </Text>
        <Text variant="small" tone="muted">
          {entrants[0] && describePerson(entrants[0])}
        </Text>
      </Row>
      <Card flush>
        {rows.slice(0, shown).map((row, at) => (
          <SwimRow key={row.swim.id} row={row} after={after} first={at === 0} ticks={ticks} />
        ))}
        {rows.length > shown && (
          <ListRow
            title={`Show more of the ${rows.length}`}
            onPress={() => setShown(shown + 4 * ROWS_AT_A_TIME)}
          />
        )}
        {already && (
          <Text variant="small" tone="muted" style={styles.already}>
            {already}
          </Text>
        )}
      </Card>
      {mayBeAnother && <Button kind="quiet" label={`This is not ${name}`} onPress={disown} />}
    </Column>
  );
}

/** One line for a swimmer of a squad, which opens to their swims. */
export function SwimmerSummary({ offer, ticks }: { offer: SwimmerOffer; ticks: Ticks }) {
  const [isOpen, setOpen] = useState(false);
  const summary = useMemo(() => {
    const ids = new Set(offer.rows.map(({ swim }) => swim.id));
    const steps = progressionOf(offer.after.swims).filter(({ swim }) => ids.has(swim.id));
    const bests = steps.filter(({ changeCs }) => Number(changeCs) < 0).length;
    const toCheck = offer.rows.filter(({ problem, earlier, typed }) => problem ?? earlier ?? typed).length;
    return joinFacts(
      steps.length > 0 ? countOf(steps.length, 'swim') : 'Nothing new',
      bests > 0 && countOf(bests, 'best time'),
      toCheck > 0 && `${toCheck} to check`,
    );
  }, [offer]);
  if (isOpen) return <SwimmerSwims offer={offer} ticks={ticks} />;
  return (
    <Card flush>
      <ListRow first title={offer.after.swimmer.name} subtitle={summary} onPress={() => setOpen(true)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
  outcome: { alignItems: 'flex-end' },
  digits: { fontVariant: ['tabular-nums'] },
  already: { padding: 14 },
});
