import type { StoredMeetDay } from '@swimtrack/api/meet-days';
import { daysBetween, weekdayOf } from '@swimtrack/core/calendar';
import { isOn } from '@swimtrack/core/meet-day/meet-day';
import { countOf } from '@swimtrack/core/numbers';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useProgram } from '@/resources/meet-program';
import { useToday } from '@/sync/today';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import { Lanes } from './lanes';
import { meetDayLink } from './links';
import { namesIn, placeLine, swimTitle, whenLine } from './wording';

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
    days <= 0 ? 'today' : days === 1 ? 'tomorrow' : `${days < 7 ? 'this' : 'next'} ${weekdayOf(firstDay)}`;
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

export default function MeetCard({ meet, swimmerId }: { meet: StoredMeetDay; swimmerId?: string }) {
  return isOn(meet, useToday()) && !swimmerId ? (
    <TodayCard meetDayId={meet.id} />
  ) : (
    <AheadRow meetDayId={meet.id} swimmerId={swimmerId} />
  );
}
