import { daysBetween, formatDate } from '@swimtrack/core/calendar';
import { eventName } from '@swimtrack/core/event';
import { countOf } from '@swimtrack/core/numbers';
import type { TargetMeet } from '@swimtrack/core/season-planning/meet';
import type { MeetStanding } from '@swimtrack/core/season-planning/suggestions';
import { router } from 'expo-router';
import { Lanes } from '@/parts/meet-day/lanes';
import { targetMeetLink } from '@/parts/meets/links';
import { eventsMade, meetDoubts, meetTally, meetVerdict } from '@/parts/meets/meet-summary';
import type { PlannedMeet } from '@/resources/target-meets';
import { useToday } from '@/sync/today';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';

const MOST_NAMED = 6;

/** How long there is left to make a cut. */
function deadlineLine({ window, entryDeadline }: TargetMeet, today: string): string {
  const lastDay = window.from && !window.sureUntil ? window.to : entryDeadline;
  if (!lastDay) return 'Add the meet’s dates to see how long is left';
  const days = daysBetween(today, lastDay);
  if (days < 0) return `Times stopped counting after ${formatDate(lastDay, today)}`;
  if (days === 0) return 'Today is the last day that times count';
  return `Times count until ${formatDate(lastDay, today)}, ${countOf(days, 'day')} from now`;
}

/** "Did she make State?", answered. */
export function MeetHeadline({ swimmerId, meet, events }: MeetStanding<PlannedMeet> & { swimmerId: string }) {
  const styles = useStyles();
  const today = useToday();
  const made = eventsMade(events);
  const named = made.length > MOST_NAMED ? made.slice(0, MOST_NAMED - 1) : made;
  const [tally, doubts] = [meetTally(events), meetDoubts(events)];
  return (
    <Card
      tone="accent"
      testID="next-meet"
      style={styles.card}
      onPress={() => router.push(targetMeetLink(swimmerId, meet.id))}
    >
      <Lanes />
      <Column gap="none">
        <Text variant="small" tone="onAccent">
          {joinFacts(meet.name, meet.firstDay && formatDate(meet.firstDay, today))}
        </Text>
        <Text variant="title" tone="onAccent">
          {meetVerdict(events)}
        </Text>
        {doubts ? (
          <Text variant="small" tone="onAccent" bold>
            {doubts}
          </Text>
        ) : null}
      </Column>
      {(made.length > 0 || tally !== '') && (
        <Row wrap style={styles.pills}>
          {named.map(({ event }) => (
            <Text key={event} variant="small" tone="accent" bold style={[styles.pill, styles.made]}>
              {`✓ ${eventName(event)}`}
            </Text>
          ))}
          {made.length > named.length && (
            <Text variant="small" tone="accent" bold style={[styles.pill, styles.made]}>
              {`✓ ${made.length - named.length} more`}
            </Text>
          )}
          {tally ? (
            <Text variant="small" tone="onAccent" bold style={[styles.pill, styles.open]}>
              {tally}
            </Text>
          ) : null}
        </Row>
      )}
      <Text variant="small" tone="onAccent">
        {deadlineLine(meet, today)}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexGrow: 1, justifyContent: 'center', gap: 10, overflow: 'hidden' },
  pills: { gap: 5 },
  pill: {
    flexShrink: 1,
    paddingHorizontal: space.sm - 1,
    paddingVertical: 3,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.onAccent,
    overflow: 'hidden',
    fontSize: 12,
  },
  made: { backgroundColor: colors.onAccent },
  open: { borderStyle: 'dashed' },
}));
