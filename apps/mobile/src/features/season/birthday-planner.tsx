import { bandName } from '@swimtrack/core/age-group';
import { formatDate } from '@swimtrack/core/calendar';
import { eventName } from '@swimtrack/core/event';
import { countOf } from '@swimtrack/core/numbers';
import {
  eventsAtAgeUp,
  nextAgeUp,
  type AgeUp,
  type EventAtAgeUp,
} from '@swimtrack/core/season-planning/birthday';
import { levelsMeet } from '@swimtrack/core/season-planning/meet';
import type { Ladder } from '@swimtrack/core/standards/ladder';
import { sourceLine } from '@swimtrack/core/standards/names';
import { formatTime } from '@swimtrack/core/time';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Cake from 'lucide-react-native/icons/cake';
import { competitorOf, useMotivational } from '@/resources/standards';
import { isSaved, type SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { GoalButton } from '@/parts/cuts/goal-button';
import { NextCut } from '@/parts/cuts/ladder';
import { editSwimmerLink } from '@/parts/swimmers/links';
import { Box } from '@/platform/elements';
import { Loaded } from '@/shell/loaded';
import { LevelBadge } from '@/parts/cuts/level-badge';
import { Tag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Column, Grid, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { CourseChips, useCourseChoice } from '@/parts/course-choice';

function Level({ ladder }: { ladder: Ladder | null }) {
  return (
    <Box style={{ minWidth: 54 }}>
      {ladder?.reached ? (
        <LevelBadge level={ladder.reached.level} />
      ) : (
        <Tag label={ladder ? 'None' : 'No cut'} />
      )}
    </Box>
  );
}

const nameOf = ({ best }: EventAtAgeUp) => eventName(best.event);

function Changes({ title, events }: { title: string; events: EventAtAgeUp[] }) {
  const { muted } = useColors();
  if (events.length === 0) return null;
  return (
    <Section title={`${title} (${events.length})`}>
      <Card flush>
        {events.map((event, index) => (
          <ListRow
            key={nameOf(event)}
            testID={`age-up-${nameOf(event)}`}
            first={index === 0}
            title={nameOf(event)}
            subtitle={formatTime(event.best.timeCs)}
            trailing={
              <Row>
                <Level ladder={event.now} />
                <ArrowRight size={16} color={muted} aria-label="becomes" />
                <Level ladder={event.after} />
              </Row>
            }
          />
        ))}
      </Card>
    </Section>
  );
}

function WithinReach({ events, swimmerId }: { events: EventAtAgeUp[]; swimmerId: string }) {
  const today = useToday();
  const cuts = events
    .flatMap((event) => (event.withinReach ? { event, cut: event.withinReach } : []))
    .sort((a, b) => a.cut.gapCs / a.cut.timeCs - b.cut.gapCs / b.cut.timeCs);
  return (
    <Section title={`Within reach before the day (${cuts.length})`}>
      <Card flush>
        {cuts.map(({ event, cut }, index) => (
          <ListRow
            key={nameOf(event)}
            first={index === 0}
            title={nameOf(event)}
            subtitle={formatTime(event.best.timeCs)}
            trailing={
              <GoalButton swimmerId={swimmerId} aim={{ cut, meet: levelsMeet(event.now.publication, today) }}>
                <NextCut ladder={{ next: cut }} />
              </GoalButton>
            }
          />
        ))}
      </Card>
    </Section>
  );
}

function Countdown({ ageUp: { age, days, earliest, latest, from, to } }: { ageUp: AgeUp }) {
  const when =
    days === null ? `Between ${formatDate(earliest)} and ${formatDate(latest)}` : formatDate(latest);
  return (
    <Card tone="accent">
      <Column gap="none">
        <Text variant="figure" tone="onAccent">
          Turns {age}
          {days !== null && ` in ${countOf(days, 'day')}`}
        </Text>
        <Text tone="onAccent">
          {when} · from {bandName(from)} to {bandName(to)}
        </Text>
      </Column>
    </Card>
  );
}

export function BirthdayPlanner({ profile }: { profile: SwimmerProfile }) {
  const today = useToday();
  const editions = useMotivational();
  const { course } = useCourseChoice(profile);
  const { swimmer, birth } = profile;
  const ageUp = birth && nextAgeUp(birth, today);
  const addBirthday = isSaved(swimmer) && (
    <Button
      kind="secondary"
      label="Add the birthday"
      onPress={() => router.push(editSwimmerLink(swimmer.id))}
    />
  );
  if (!birth) {
    return (
      <EmptyState
        icon={Cake}
        title="Age unknown"
        message="Save this swimmer with a birthday to plan for the next age group."
      >
        {addBirthday}
      </EmptyState>
    );
  }
  if (!ageUp)
    return <EmptyState icon={Cake} title="No more age-ups" message="19 & over is the oldest age group." />;
  return (
    <>
      <Countdown ageUp={ageUp} />
      {ageUp.days === null && addBirthday}
      <Loaded from={editions}>
        {(publications) => {
          const events = eventsAtAgeUp(publications, competitorOf(profile), ageUp, today).filter(
            ({ best }) => best.course === course,
          );
          const reachable = events.filter((event) => event.withinReach).length;
          const having = (outcome: EventAtAgeUp['outcome']) =>
            events.filter((event) => event.outcome === outcome);
          return (
            <>
              <Row spread wrap>
                <CourseChips profile={profile} />
                <Text variant="small" bold>
                  {having('kept').length} kept · {having('lost').length} lost · {reachable} within reach
                </Text>
              </Row>
              <Grid>
                {reachable > 0 && <WithinReach events={events} swimmerId={swimmer.id} />}
                <Column>
                  <Changes title="Level lost" events={having('lost')} />
                  <Changes title="Level kept" events={having('kept')} />
                  <Changes title="Other events" events={having(null)} />
                </Column>
              </Grid>
              {events[0] && (
                <Text variant="small" tone="muted">
                  Today’s bests, at {bandName(ageUp.from)} and then at {bandName(ageUp.to)}.{' '}
                  {sourceLine(events[0].now.publication)}.
                </Text>
              )}
            </>
          );
        }}
      </Loaded>
    </>
  );
}
