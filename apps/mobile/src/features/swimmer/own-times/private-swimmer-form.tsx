import { zodResolver } from '@hookform/resolvers/zod';
import type { PrivateSwimmer } from '@swimtrack/api/saved-swimmers';
import { toTypedDate } from '@swimtrack/core/calendar';
import { LSCS } from '@swimtrack/core/lsc';
import { useController, useForm } from 'react-hook-form';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { useDiscardGuard } from '@/shell/discard-guard';
import { Button } from '@/ui/button';
import { SelectChip } from '@/ui/chip';
import { DateField } from '@/parts/fields/date-field';
import { FormField } from '@/ui/form-field';
import { ChoiceField, Labelled } from '@/ui/labelled';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { privateSwimmerForm } from './forms';

const SEX_CHOICES = [
  { value: 'F', label: 'Girls / Women' },
  { value: 'M', label: 'Boys / Men' },
] as const;

const LSC_CHOICES = [
  { value: '', label: 'None', detail: 'A school or summer league' },
  ...LSCS.map(({ code, name }) => ({ value: code, label: name, detail: code })),
];

/** The birthday must come before `swims`. One that starts as null may stay blank. */
export const usePrivateSwimmerForm = (start: Partial<PrivateSwimmer>, swims: SwimmerProfile['swims'] = []) =>
  useForm({
    resolver: zodResolver(privateSwimmerForm(useToday(), swims, start.birthday === null)),
    defaultValues: {
      name: start.name ?? '',
      sex: start.sex,
      birthday: start.birthday ? toTypedDate(start.birthday) : '',
      teamName: start.teamName ?? '',
      lsc: start.lsc ?? '',
    },
  });

interface FieldsProps {
  control: ReturnType<typeof usePrivateSwimmerForm>['control'];
  onEnter: () => unknown;
}

export function WhoFields({ control, onEnter }: FieldsProps) {
  const sex = useController({ control, name: 'sex' });
  return (
    <>
      <FormField control={control} name="name" label="Name" autoCapitalize="words" maxLength={200} />
      <ChoiceField
        label="Competes as"
        value={sex.field.value}
        options={SEX_CHOICES}
        onChange={sex.field.onChange}
        error={sex.fieldState.error?.message}
      />
      <FormField
        as={(field) => <DateField {...field} missingYear="refused" />}
        control={control}
        name="birthday"
        label="Birthday"
        hint="It decides the age group. Only you and those you share with see it."
        onSubmitEditing={() => onEnter()}
      />
    </>
  );
}

export function WhereFields({ control, onEnter }: FieldsProps) {
  const { value, onChange } = useController({ control, name: 'lsc' }).field;
  return (
    <>
      <FormField
        control={control}
        name="teamName"
        label="Club or school (optional)"
        autoCapitalize="words"
        maxLength={200}
        onSubmitEditing={() => onEnter()}
      />
      <Labelled label="LSC (optional)">
        <Row>
          <SelectChip
            label="LSC"
            short={value ? undefined : 'Choose an LSC'}
            value={value}
            options={LSC_CHOICES}
            onChange={onChange}
          />
        </Row>
        <Text variant="small" tone="muted">
          The club’s region of USA Swimming, which sets the cuts for its championships.
        </Text>
      </Labelled>
    </>
  );
}

interface PrivateSwimmerFormProps {
  start: Partial<PrivateSwimmer>;
  swims?: SwimmerProfile['swims'];
  action: string;
  /** Calls `markSaved` before it leaves the screen. */
  onSave: (details: PrivateSwimmer, markSaved: () => void) => Promise<void>;
}

export function PrivateSwimmerForm({ start, swims, action, onSave }: PrivateSwimmerFormProps) {
  const { control, handleSubmit, formState } = usePrivateSwimmerForm(start, swims);
  const markSaved = useDiscardGuard(formState.isDirty);
  const submit = handleSubmit((details) => onSave(details, markSaved));
  return (
    <>
      <WhoFields control={control} onEnter={submit} />
      <WhereFields control={control} onEnter={submit} />
      <Button label={action} disabled={formState.isSubmitting} onPress={submit} />
    </>
  );
}
