import { zodResolver } from '@hookform/resolvers/zod';
import { clubFields, type ClubDetails } from '@swimtrack/api/meet-setup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { saveClubDetails } from '@/resources/meet-setups';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { Row } from '@/ui/layout';

const schema = z.object(clubFields);

interface ClubFormProps {
  stored: ClubDetails | undefined;
  /** What the swimmers' own rows say of the club. */
  likely: Pick<ClubDetails, 'name' | 'code' | 'lsc'>;
  onSaved: () => void;
}

/** Asked once, and remembered for every meet. */
export function ClubForm({ stored, likely, onSaved }: ClubFormProps) {
  const [before] = useState(stored);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { contactName: '', contactPhone: '', ...likely, ...before },
  });
  const save = handleSubmit(async (details) => {
    await saveClubDetails(before, details);
    onSaved();
  });
  const field = { control, onSubmitEditing: () => save() };
  return (
    <>
      <FormField {...field} name="name" label="Club" autoCapitalize="words" maxLength={60} />
      <Row style={{ alignItems: 'flex-start' }}>
        <FormField {...field} grow name="code" label="Club code" autoCapitalize="characters" maxLength={5} />
        <FormField
          {...field}
          grow
          name="lsc"
          label="LSC (if any)"
          autoCapitalize="characters"
          maxLength={2}
        />
      </Row>
      <FormField {...field} name="contactName" label="Contact’s name" autoComplete="name" maxLength={60} />
      <FormField
        {...field}
        name="contactPhone"
        label="Contact’s phone"
        keyboardType="phone-pad"
        autoComplete="tel"
        maxLength={30}
      />
      <Button label="Check the entries" busy={formState.isSubmitting} onPress={save} />
    </>
  );
}
