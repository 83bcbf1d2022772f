import { zodResolver } from '@hookform/resolvers/zod';
import { COURSES } from '@swimtrack/core/event';
import type { EventFile, GuessedFact } from '@swimtrack/core/meet-entries/event-file';
import { dayName, meetDays } from '@swimtrack/core/meet-entries/schedule';
import { useState, type ReactNode } from 'react';
import { useController, useForm, type Control, type Path } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DateField } from '@/parts/fields/date-field';
import { useDiscardGuard } from '@/shell/discard-guard';
import { useToday } from '@/sync/today';
import { Tag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { FormField } from '@/ui/form-field';
import { Labelled } from '@/ui/labelled';
import { Row, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';
import { MISSING_YEARS, setupSchema, valuesOf, type MeetRules, type SetupValues } from './setup-values';

interface FieldsProps {
  control: Control<SetupValues, unknown, MeetRules>;
  file: EventFile;
  /** The tag for a section with any of these facts, if the file's reading of them is a guess. */
  guess: (...facts: GuessedFact[]) => ReactNode;
}

const Fields = ({ children }: { children: ReactNode }) => <Row style={styles.fields}>{children}</Row>;

const Hint = ({ children }: { children: string }) => (
  <Text variant="small" tone="muted">
    {children}
  </Text>
);

const counter = (control: FieldsProps['control'], name: Path<SetupValues>) =>
  ({ control, name, grow: true, keyboardType: 'number-pad', maxLength: 2 }) as const;

function MeetFields({ control, file, guess }: FieldsProps) {
  const { field } = useController({ control, name: 'courses' });
  const courses = field.value ?? file.courses;
  const date = (name: keyof typeof MISSING_YEARS, label: string, hint?: string) => (
    <FormField
      {...{ control, name, label, hint }}
      grow
      as={(props) => <DateField {...props} missingYear={MISSING_YEARS[name]} />}
    />
  );
  return (
    <>
      <FormField control={control} name="name" label="Name" maxLength={200} />
      <Fields>
        {date('firstDay', 'First day')}
        {date('ageDate', 'Age-up date', 'Empty for the first day')}
      </Fields>
      <Section title="Entry times" action={guess('entryDeadline', 'timesSince', 'courses')}>
        <Fields>
          {date('windowFrom', 'Times count from', 'If empty, any time is used')}
          {date('entryDeadline', 'Entry deadline', 'Later swims do not count')}
        </Fields>
        <Labelled label={`Swum in ${file.course}, and also takes times in`}>
          <Row wrap>
            {COURSES.filter((course) => course !== file.course).map((course) => (
              <Chip
                key={course}
                label={course}
                selected={courses.includes(course)}
                onPress={() =>
                  field.onChange(
                    courses.includes(course)
                      ? courses.filter((each) => each !== course)
                      : [...courses, course],
                  )
                }
              />
            ))}
          </Row>
        </Labelled>
      </Section>
    </>
  );
}

const KINDS = [
  ['individual', 'Individual'],
  ['relay', 'Relays'],
  ['total', 'In all'],
] as const;

function SessionFields({ control, file, guess }: FieldsProps) {
  return (
    <Section title="Limits in each session" action={guess('sessionLimits')}>
      <Row aria-hidden>
        <Text style={styles.session}> </Text>
        {KINDS.map(([kind, label]) => (
          <Text key={kind} variant="small" bold grow>
            {label}
          </Text>
        ))}
      </Row>
      {file.sessions.map(({ number, day }, at) => (
        <Fields key={number}>
          <Text variant="small" style={styles.session}>
            {`Session ${number}\n${day ? dayName(file.startDate, day) : ''}`}
          </Text>
          {KINDS.map(([kind, label]) => (
            <FormField
              key={kind}
              {...counter(control, `sessions.${at}.${kind}`)}
              hideLabel
              label={joinFacts(`Session ${number}`, label)}
              placeholder="Any"
            />
          ))}
        </Fields>
      ))}
    </Section>
  );
}

const SURCHARGES = [
  ['swimmerCents', 'Per swimmer'],
  ['facilityCents', 'Facility'],
  ['teamCents', 'Per club'],
] as const;

interface SetupFormProps {
  start: MeetRules;
  /** The event file has just been opened, so its guesses are marked. */
  isNew?: boolean;
  hasCuts: boolean;
  hasBonusTimes?: boolean;
  onSave: (rules: MeetRules, start: MeetRules) => Promise<void>;
  onSaved: () => void;
}

/** A meet's rules for entries. One without an event file has only its event limit and bonus rule here. */
export function SetupForm({ isNew, hasCuts, hasBonusTimes, onSave, onSaved, ...props }: SetupFormProps) {
  const [start] = useState(props.start);
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(setupSchema(start, useToday())),
    defaultValues: valuesOf(start),
  });
  const { field: needsBonusTime } = useController({ control, name: 'needsBonusTime' });
  const markSaved = useDiscardGuard(formState.isDirty);
  const save = handleSubmit((rules) =>
    onSave(rules, start).then(
      () => {
        markSaved();
        onSaved();
      },
      ({ message }: Error) => setError('root', { message }),
    ),
  );

  const file = start.setup.eventFile;
  const guess = (...facts: GuessedFact[]) =>
    isNew && facts.some((fact) => file?.guessed.includes(fact)) && <Tag label="Check this" tone="warning" />;
  return (
    <>
      {file && <MeetFields {...{ control, file, guess }} />}
      <Section title="Limits for one swimmer" action={guess('limits')}>
        <Fields>
          {KINDS.slice(0, file ? undefined : 1).map(([kind, label]) => (
            <FormField key={kind} {...counter(control, `limits.${kind}`)} label={label} placeholder="Any" />
          ))}
        </Fields>
        {meetDays(file).length > 0 && (
          <Fields>
            <FormField
              {...counter(control, 'dayLimit')}
              label="Individual events a day"
              placeholder="Any"
              hint="Event files do not hold this. See the meet announcement."
            />
          </Fields>
        )}
      </Section>
      {file && file.sessions.length > 0 && <SessionFields {...{ control, file, guess }} />}
      {hasCuts && (
        <Section title="Bonus swims">
          <Hint>Events without the cut that a qualifier may add. Leave both empty if there are none.</Hint>
          <Fields>
            <FormField {...counter(control, 'bonusPerCut')} label="For each cut entered" />
            <FormField {...counter(control, 'bonusMost')} label="At most" />
          </Fields>
          {hasBonusTimes && (
            <Row>
              <Chip
                label="Only with the bonus time"
                selected={needsBonusTime.value}
                onPress={() => needsBonusTime.onChange(!needsBonusTime.value)}
              />
            </Row>
          )}
        </Section>
      )}
      {file && (
        <Section title="Surcharges in dollars" action={guess('surcharges')}>
          <Fields>
            {SURCHARGES.map(([name, label]) => (
              <FormField
                key={name}
                control={control}
                name={`surcharges.${name}`}
                label={label}
                grow
                keyboardType="decimal-pad"
                placeholder="None"
              />
            ))}
          </Fields>
        </Section>
      )}
      {formState.errors.root && <Notice tone="danger">{formState.errors.root.message}</Notice>}
      <Button
        label={isNew ? 'Confirm and set up the meet' : 'Save the rules'}
        busy={formState.isSubmitting}
        onPress={save}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  session: { width: 84, alignSelf: 'center' },
});
