import { zodResolver } from '@hookform/resolvers/zod';
import { ownCutsInput } from '@swimtrack/api/own-standards';
import { toTypedDate } from '@swimtrack/core/calendar';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { optionalTypedDate } from '@/parts/fields/typed-date';
import { DateField } from '@/parts/fields/date-field';
import { useToday } from '@/sync/today';
import { Button } from '@/ui/button';
import type { FieldProps } from '@/ui/field';
import { FormField } from '@/ui/form-field';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import type { Facts } from './draft';

const MISSING_YEARS = {
  meetStart: 'next',
  entryDeadline: 'next',
  validFrom: 'latest',
  validTo: 'next',
} as const;

const optionalText = z.string().transform((text) => text.trim() || null);

/** Reads what was typed, then applies the server's own rules. */
const factsForm = (today: string) =>
  z
    .object({
      name: z.string().trim().min(1, 'Type the name of the meet'),
      shortName: optionalText,
      season: optionalText,
      meetStart: optionalTypedDate(today, MISSING_YEARS.meetStart),
      entryDeadline: optionalTypedDate(today, MISSING_YEARS.entryDeadline),
      validFrom: optionalTypedDate(today, MISSING_YEARS.validFrom),
      validTo: optionalTypedDate(today, MISSING_YEARS.validTo),
    })
    .superRefine((facts, context) => {
      for (const { path, message } of ownCutsInput.safeParse({ ...facts, times: [] }).error?.issues ?? [])
        context.addIssue({ code: 'custom', path, message });
      for (const name of ['entryDeadline', 'validFrom', 'validTo'] as const) {
        if (facts.meetStart && (facts[name] ?? '') > facts.meetStart)
          context.addIssue({ code: 'custom', path: [name], message: 'This is after the first day' });
      }
    });

interface FactsSheetProps {
  facts: Facts;
  action: string;
  onDone: (facts: Facts) => void;
  /** Given what was typed, so that closing the sheet loses nothing that could be read. */
  onClose: (facts: Facts) => void;
}

export function FactsSheet({ facts, action, onDone, onClose }: FactsSheetProps) {
  const schema = factsForm(useToday());
  const typed = (date: string | null | undefined) => (date ? toTypedDate(date) : '');
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...{ name: facts.name, shortName: facts.shortName ?? '', season: facts.season ?? '' },
      ...{ meetStart: typed(facts.meetStart), entryDeadline: typed(facts.entryDeadline) },
      ...{ validFrom: typed(facts.validFrom), validTo: typed(facts.validTo) },
    },
  });
  const submit = handleSubmit((given) => onDone({ ...facts, ...given }));
  const dateField = (name: keyof typeof MISSING_YEARS) => ({
    control,
    name,
    grow: true,
    as: (field: FieldProps) => <DateField {...field} missingYear={MISSING_YEARS[name]} />,
    onSubmitEditing: () => submit(),
  });
  return (
    <Sheet
      title="Name and dates"
      onClose={() => onClose({ ...facts, ...schema.safeParse(getValues()).data })}
    >
      <Text variant="small" tone="muted">
        The meet’s announcement gives the dates that decide which swims count. Leave any that you do not know.
      </Text>
      <FormField control={control} name="name" label="Meet’s name" autoCapitalize="words" maxLength={200} />
      <Row style={PAIR}>
        <FormField {...dateField('meetStart')} label="First day" hint="Ages are taken on it" />
        <FormField {...dateField('entryDeadline')} label="Entry deadline" />
      </Row>
      <Row style={PAIR}>
        <FormField {...dateField('validFrom')} label="Times count from" />
        <FormField {...dateField('validTo')} label="Times count until" hint="If not the deadline" />
      </Row>
      <Row style={PAIR}>
        <FormField
          control={control}
          name="shortName"
          label="Short name"
          hint="As in “made State”"
          maxLength={60}
          grow
        />
        <FormField
          control={control}
          name="season"
          label="Season"
          hint="If not in the name"
          maxLength={40}
          grow
        />
      </Row>
      <Button label={action} onPress={submit} />
    </Sheet>
  );
}

const PAIR = { alignItems: 'flex-start' } as const;
