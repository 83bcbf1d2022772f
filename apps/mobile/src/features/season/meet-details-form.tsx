import { zodResolver } from '@hookform/resolvers/zod';
import type { MeetPlan } from '@swimtrack/api/season';
import { formatDate } from '@swimtrack/core/calendar';
import type { Course } from '@swimtrack/core/event';
import { targetMeet } from '@swimtrack/core/season-planning/meet';
import { isBonusLevel, levelsOf } from '@swimtrack/core/standards/levels';
import type { Publication } from '@swimtrack/core/standards/publication';
import { router } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { saveMeet } from '@/resources/target-meets';
import { useToday } from '@/sync/today';
import { useDiscardGuard } from '@/shell/discard-guard';
import { goBack } from '@/shell/screen';
import { Button } from '@/ui/button';
import { Chip, plainChoices } from '@/ui/chip';
import { DateField } from '@/parts/fields/date-field';
import type { FieldProps } from '@/ui/field';
import { FormField } from '@/ui/form-field';
import { ChoiceField, Labelled } from '@/ui/labelled';
import { Row } from '@/ui/layout';
import { targetMeetLink } from '@/parts/meets/links';
import { formValuesOf, meetDetailsForm, MISSING_YEARS } from './meet-details-schema';

const hintFor = (published: string | null, otherwise: string) =>
  published ? `Leave empty for the published ${formatDate(published)}` : otherwise;

export function MeetDetailsForm({
  meetPlan,
  publication,
  swimmerId,
}: {
  meetPlan: MeetPlan;
  publication: Publication;
  swimmerId?: string;
}) {
  const today = useToday();
  const [opened] = useState(meetPlan);
  const published = targetMeet(publication, {}, today);
  const levels = levelsOf(publication.sets.flatMap((set) => set.times)).filter(
    (level) => !isBonusLevel(publication, level),
  );
  const asksForLevel = publication.type === 'motivational' || levels.length > 1;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(meetDetailsForm(today)),
    defaultValues: formValuesOf(meetPlan, {
      courses: published.courses,
      level: asksForLevel ? (levels[0] ?? null) : null,
    }),
  });
  const { field: courses, fieldState: coursesState } = useController({ control, name: 'courses' });
  const { field: level } = useController({ control, name: 'level' });
  const { field: altitude } = useController({ control, name: 'ignoresAltitude' });
  const toggle = (course: Course) =>
    courses.onChange(
      courses.value.includes(course)
        ? courses.value.filter((each) => each !== course)
        : [...courses.value, course],
    );

  const markSaved = useDiscardGuard(formState.isDirty);
  const save = handleSubmit(async (details) => {
    const name = details.name ?? (publication.type === 'motivational' ? `${details.level} meet` : null);
    // The form starts on the published courses, and leaving those as they are is no change.
    const keepsCourses = details.courses?.join() === (opened.courses ?? published.courses).join();
    const after = { ...details, name, id: meetPlan.id, ...(keepsCourses && { courses: opened.courses }) };
    await saveMeet(name ?? publication.name, opened, after);
    markSaved();
    if (swimmerId) router.replace(targetMeetLink(swimmerId, meetPlan.id));
    else goBack('/swimmers');
  });

  const dateField = (name: keyof typeof MISSING_YEARS) => ({
    control,
    name,
    as: (field: FieldProps) => <DateField {...field} missingYear={MISSING_YEARS[name]} />,
    onSubmitEditing: () => save(),
  });
  return (
    <>
      <FormField control={control} name="name" label="Name (optional)" placeholder="Spring Championships" />
      {asksForLevel && (
        <ChoiceField
          label="Level needed"
          value={level.value ?? undefined}
          options={plainChoices(levels)}
          onChange={level.onChange}
        />
      )}
      <FormField
        {...dateField('firstDay')}
        label="First day"
        hint={hintFor(published.firstDay, 'The age on this day decides which cuts apply')}
      />
      <FormField
        {...dateField('entryDeadline')}
        label="Entry deadline"
        hint={hintFor(published.entryDeadline, 'Later swims do not count')}
      />
      <FormField
        {...dateField('windowFrom')}
        label="Times count from"
        hint={hintFor(published.window.from, 'The first day on which a swim counts')}
      />
      <FormField
        {...dateField('windowTo')}
        label="Times count until"
        hint="Only if it differs from the entry deadline"
      />
      <FormField
        {...dateField('ageDate')}
        label="Age-up date"
        hint="Only if ages are taken on another day than the first"
      />
      <Labelled label="Courses accepted" error={coursesState.error?.message}>
        <Row wrap>
          {published.courses.map((course) => (
            <Chip
              key={course}
              label={course}
              selected={courses.value.includes(course)}
              onPress={() => toggle(course)}
            />
          ))}
        </Row>
      </Labelled>
      {courses.value.length > 1 && (
        <ChoiceField
          label="Swum in"
          value={courses.value[0]}
          options={plainChoices(published.courses.filter((each) => courses.value.includes(each)))}
          onChange={(own) => courses.onChange([own, ...courses.value.filter((each) => each !== own)])}
        />
      )}
      <ChoiceField
        label="Times from 3,000 feet or higher"
        value={altitude.value ? 'As swum' : 'Adjusted'}
        options={plainChoices(['Adjusted', 'As swum'])}
        onChange={(choice) => altitude.onChange(choice === 'As swum')}
      />
      <Button label="Save meet" busy={formState.isSubmitting} onPress={save} />
    </>
  );
}
