import { addDays, daysBetween, formatDate, weekdayOf } from '@swimtrack/core/calendar';
import { isOn } from '@swimtrack/core/meet-day/meet-day';
import { countOf } from '@swimtrack/core/numbers';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMeetDays, useProgram } from '@/resources/meet-days';
import { useToday } from '@/sync/today';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import { Lanes } from './lanes';
import { meetDayLink } from './links';
import { namesIn, placeLine, swimTitle, whenLine } from './wording';

const DAYS_AHEAD = 14;

function useMeetsAhead() {
  const today = useToday();
  return (useMeetDays().data ?? [])
    .filter(({ firstDay, lastDay }) => lastDay >= today && firstDay <= addDays(today, DAYS_AHEAD))
    .sort((a, b) => daysBetween(b.firstDay, a.firstDay));
}

function TodayCard({ meetDayId }: { meetDayId: string }) {
  const program = useProgram(meetDayId).data;
  const today = useToday();
  const { onAccent } = useColors();
  if (!program) return null;
  const next = program.swims.find(({ isOver }) => !isOver);
  const otherDay = next?.date && next.date !== today && weekdayOf(next.date);
  return (
    <Card tone="accent" testID="meet-today" onPress={() => router.push(meetDayLink(meetDayId))}>
      <Lanes />
      <Row>
        <Column gap="none" grow>
          <Text variant="small" tone="onAccent">
            {joinFacts('Meet day', program.meet.name)}
          </Text>
          <Text variant="figure" tone="onAccent">
            {next
              ? joinFacts(namesIn(program)(next), swimTitle(next, program))
              : program.swims.length > 0
                ? 'See how it went'
                : 'Add the swims'}
          </Text>
          {next && (
            <Text tone="onAccent">
              {joinFacts(
                otherDay,
                next.swim.eventNumber && `Event ${next.swim.eventNumber}`,
                placeLine(next),
                whenLine(next),
              )}
            </Text>
          )}
        </Column>
        <ChevronRight size={20} color={onAccent} />
      </Row>
    </Card>
  );
}

function AheadRow({ meetDayId, swimmerId }: { meetDayId: string; swimmerId?: string }) {
  const program = useProgram(meetDayId).data;
  const today = useToday();
  const { accent } = useColors();
  const swims = program?.swims.filter(({ swim }) => swim.swimmerId === (swimmerId ?? swim.swimmerId)) ?? [];
  if (!program || (swimmerId && swims.length === 0)) return null;
  const { name, firstDay } = program.meet;
  const days = daysBetween(today, firstDay);
  const day =
    days <= 0
      ? 'today'
      : days === 1
        ? 'tomorrow'
        : days < 7
          ? `this ${weekdayOf(firstDay)}`
          : formatDate(firstDay, today);
  const next = swims.find(({ isOver }) => !isOver);
  const when = next?.minutes ? `, the ${next === swims[0] ? 'first' : 'next'} at ${whenLine(next)}` : '';
  return (
    <Card onPress={() => router.push(meetDayLink(meetDayId))}>
      <Row gap="xs">
        <Column gap="none" grow>
          <Text bold>{`${name}, ${day}`}</Text>
          <Text variant="small" tone="muted">
            {countOf(swims.length, 'swim') + when}
          </Text>
        </Column>
        <Text variant="small" tone="accent" bold>
          Meet day
        </Text>
        <ChevronRight size={16} color={accent} />
      </Row>
    </Card>
  );
}

/** For the top of the Swimmers tab: today's meet with its next swim, and the meets of the next two weeks. */
export function MeetsAtHand() {
  const today = useToday();
  return useMeetsAhead().map((meet) =>
    isOn(meet, today) ? (
      <TodayCard key={meet.id} meetDayId={meet.id} />
    ) : (
      <AheadRow key={meet.id} meetDayId={meet.id} />
    ),
  );
}

/** For a profile: a row for each meet at hand in which the swimmer is entered. */
export const SwimmerMeetDays = ({ swimmerId }: { swimmerId: string }) =>
  useMeetsAhead().map(({ id }) => <AheadRow key={id} meetDayId={id} swimmerId={swimmerId} />);
