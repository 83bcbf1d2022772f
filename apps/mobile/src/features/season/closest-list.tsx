import { bandName } from '@swimtrack/core/age-group';
import {
  aimName,
  closestCuts,
  type Aim,
  type Chase,
  type CloseCut,
} from '@swimtrack/core/season-planning/closest-cuts';
import { canBeGoal } from '@swimtrack/core/goals/goal-cut';
import { doubtLine } from '@swimtrack/core/season-planning/reason';
import { estimatedCuts, type EstimatedCut } from '@swimtrack/core/season-planning/estimates';
import { formatTime } from '@swimtrack/core/time';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { GoalButton } from '@/parts/cuts/goal-button';
import { Loaded } from '@/shell/loaded';
import { Tag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Column, Grid, Row, Section } from '@/ui/layout';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { raceName } from '@/parts/race-name';
import { joinFacts } from '@/ui/wording';
import { useSeason } from '@/resources/season';

interface AimCardProps {
  aim: CloseCut | EstimatedCut;
  profile: SwimmerProfile;
  figure: ReactNode;
  children: ReactNode;
}

function AimCard({ aim, profile, figure, children }: AimCardProps) {
  const { cut, meet } = aim;
  const today = useToday();
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Column gap="none" grow>
          <Text variant="heading">
            {raceName(cut)} · {aimName(aim)}
          </Text>
          <Text variant="small" tone="muted">
            {joinFacts(
              `Cut ${formatTime(cut.timeCs)}`,
              bandName(cut),
              meet.publication.season,
              doubtLine(aim),
            )}
          </Text>
        </Column>
        {figure}
        {canBeGoal(aim, competitorOf(profile), today) && (
          <GoalButton swimmerId={profile.swimmer.id} aim={aim} />
        )}
      </Row>
      {children}
    </Card>
  );
}

function Figure({ value, label, isGood }: { value: string; label: string; isGood?: boolean }) {
  return (
    <Column gap="none">
      <Text bold tone={isGood ? 'success' : 'text'}>
        {value}
      </Text>
      <Text variant="tiny" tone="muted">
        {label}
      </Text>
    </Column>
  );
}

const ToGo = ({ gapCs }: { gapCs: number }) => (
  <Column gap="none" style={styles.toGo}>
    <Time cs={gapCs} variant="figure" />
    <Text variant="tiny" tone="muted">
      to go
    </Text>
  </Column>
);

function CloseCard({ close, profile }: { close: CloseCut; profile: SwimmerProfile }) {
  const { gapCs, share, perLengthCs, recentDropCs } = close;
  return (
    <AimCard aim={close} profile={profile} figure={<ToGo gapCs={gapCs} />}>
      <Row spread wrap style={styles.figures}>
        <Figure value={`${Math.max(0.1, share * 100).toFixed(1)}%`} label="to drop" />
        <Figure value={formatTime(perLengthCs)} label="a length" />
        <Figure
          value={recentDropCs === null ? '–' : formatTime(recentDropCs)}
          label="dropped in 6 months"
          isGood={(recentDropCs ?? 0) >= gapCs}
        />
      </Row>
    </AimCard>
  );
}

function EstimateCard({ estimate, profile }: { estimate: EstimatedCut; profile: SwimmerProfile }) {
  const { from, estimateCs, cut } = estimate;
  return (
    <AimCard aim={estimate} profile={profile} figure={<Tag label="Estimate" tone="warning" />}>
      <Text variant="small">
        {formatTime(from.timeCs)} {from.course} converts to about {formatTime(estimateCs)} {cut.course}.
      </Text>
    </AimCard>
  );
}

const keyOf = ({ cut, meet }: Aim, index: number) =>
  [meet.name, cut.setId, cut.event, cut.level, index].join();
const AT_A_TIME = 6;

function SomeOf({ cards }: { cards: ReactNode[] }) {
  const [limit, setLimit] = useState(AT_A_TIME);
  return (
    <>
      <Grid>{cards.slice(0, limit)}</Grid>
      {cards.length > limit && (
        <Button kind="quiet" label="Show more" onPress={() => setLimit(limit + 2 * AT_A_TIME)} />
      )}
    </>
  );
}

function Nearest({ chases, profile }: { chases: Chase[]; profile: SwimmerProfile }) {
  const today = useToday();
  const closest = closestCuts(chases, competitorOf(profile), today);
  const estimates = estimatedCuts(chases, competitorOf(profile));
  if (closest.length + estimates.length === 0) {
    return (
      <EmptyState
        icon={Crosshair}
        title="No cuts to chase yet"
        message="Add a meet to aim for, and its nearest cuts appear here."
      />
    );
  }
  return (
    <>
      <SomeOf
        cards={closest.map((close, index) => (
          <CloseCard key={keyOf(close, index)} close={close} profile={profile} />
        ))}
      />
      {estimates.length > 0 && (
        <Section title="Worth a try in another course">
          <Text variant="small" tone="muted">
            A converted time never earns a cut: it has to be swum.
          </Text>
          <SomeOf
            cards={estimates.map((estimate, index) => (
              <EstimateCard key={keyOf(estimate, index)} estimate={estimate} profile={profile} />
            ))}
          />
        </Section>
      )}
    </>
  );
}

export function ClosestList({ profile }: { profile: SwimmerProfile }) {
  return (
    <Loaded from={useSeason(profile)}>{({ chases }) => <Nearest chases={chases} profile={profile} />}</Loaded>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: 2, paddingTop: 10 },
  toGo: { alignItems: 'flex-end' },
  figures: { paddingRight: 12 },
});
