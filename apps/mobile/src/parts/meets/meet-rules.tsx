import { formatDate } from '@swimtrack/core/calendar';
import { router } from 'expo-router';
import type { PlannedMeet } from '@/resources/target-meets';
import { windowLine } from '../cuts/source-note';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { meetDetailsLink } from './links';

export const editMeet = (meet: PlannedMeet): void =>
  router.push(meetDetailsLink({ planId: meet.id, publicationId: meet.publication.id }));

/** The dates and rules by which a meet's events were judged. */
export function MeetRules({ meet }: { meet: PlannedMeet }) {
  const { firstDay, entryDeadline, window, courses, level, ignoresAltitude, meetPlan } = meet;
  const rules = {
    'First day': firstDay ? formatDate(firstDay) : 'Not set',
    ...(meetPlan.ageDate && { 'Age-up date': formatDate(meetPlan.ageDate) }),
    'Entry deadline': entryDeadline ? formatDate(entryDeadline) : 'Not set',
    Window: windowLine(window),
    Courses: courses.join(', '),
    ...(ignoresAltitude && { Altitude: 'Times count as swum' }),
    ...(level && { Level: level }),
  };
  return (
    <Section
      title="The meet’s rules"
      action={<Button kind="quiet" label="Edit" onPress={() => editMeet(meet)} />}
    >
      <Card>
        {Object.entries(rules).map(([name, value]) => (
          <Row key={name} spread wrap>
            <Text tone="muted">{name}</Text>
            <Text>{value}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
