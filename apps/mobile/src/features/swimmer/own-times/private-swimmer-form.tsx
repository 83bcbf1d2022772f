import { zodResolver } from '@hookform/resolvers/zod';
import type { PrivateSwimmer } from '@swimtrack/api/saved-swimmers';
import { toTypedDate } from '@swimtrack/core/calendar';
import { useController, useForm } from 'react-hook-form';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { useDiscardGuard } from '@/shell/discard-guard';
import { Button } from '@/ui/button';
import { DateField } from '@/parts/fields/date-field';
import { FormField } from '@/ui/form-field';
import { ChoiceField } from '@/ui/labelled';
import { privateSwimmerForm } from './forms';

const SEX_CHOICES = [
  { value: 'F', label: 'Girls / Women' },
  { value: 'M', label: 'Boys / Men' },
] as const;

interface PrivateSwimmerFormProps {
  start: Partial<PrivateSwimmer>;
  /** The birthday must come before them. */
  swims?: SwimmerProfile['swims'];
  action: string;
  /** Calls `markSaved` before it leaves the screen. */
  onSave: (details: PrivateSwimmer, markSaved: () => void) => Promise<void>;
}

export function PrivateSwimmerForm({ start, swims = [], action, onSave }: PrivateSwimmerFormProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(privateSwimmerForm(useToday(), swims)),
    defaultValues: {
      name: start.name ?? '',
      sex: start.sex,
      birthday: start.birthday ? toTypedDate(start.birthday) : '',
    },
  });
  const sex = useController({ control, name: 'sex' });
  const markSaved = useDiscardGuard(formState.isDirty);
  const submit = handleSubmit((details) => onSave(details, markSaved));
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
        onSubmitEditing={() => submit()}
      />
      <Button label={action} disabled={formState.isSubmitting} onPress={submit} />
    </>
  );
}
