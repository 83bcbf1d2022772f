import type { FilePerson } from '@swimtrack/core/own-times/who-is-who';
import { answerIsThis } from '@/resources/name-answers';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { joinFacts } from '@/ui/wording';
import type { Found } from './people';

/** "12 · Otter Swim Club". */
export const describePerson = ({ age, team }: Pick<FilePerson, 'age' | 'team'>): string =>
  joinFacts(age !== null && String(age), team);

interface IsThisProps extends Pick<Found<FilePerson>, 'person' | 'profile'> {
  /** What helps to tell, such as their swims. */
  detail?: string;
}

/** Asks about a near match. The answer is remembered, and `useFoundSwimmers` follows it at once. */
export function IsThis({ person, profile: { swimmer }, detail }: IsThisProps) {
  const answer = (label: string, isSame: boolean) => (
    <Button
      kind="quiet"
      label={label}
      spokenLabel={`${label}, ${person.name} is ${isSame ? '' : 'not '}${swimmer.name}`}
      onPress={() => answerIsThis(swimmer.id, person, isSame)}
    />
  );
  return (
    <Section title={`Is this ${swimmer.name}?`}>
      <Card flush>
        <ListRow
          first
          title={person.name}
          subtitle={[describePerson(person), detail].filter(Boolean).join('\n')}
          trailing={
            <Row gap="none">
              {answer('Yes', true)}
              {answer('No', false)}
            </Row>
          }
        />
      </Card>
    </Section>
  );
}
