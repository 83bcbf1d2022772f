import { zodResolver } from '@hookform/resolvers/zod';
import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { toTypedDate } from '@swimtrack/core/calendar';
import { birthdayConflict } from '@swimtrack/core/own-times/checks';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { deleteSwimmer } from '@/parts/swimmers/data';
import { linkSwimmerLink, profileLink } from '@/parts/swimmers/links';
import { goBack } from '@/shell/screen';
import { useDiscardGuard } from '@/shell/discard-guard';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { DateField } from '@/parts/fields/date-field';
import { FormField } from '@/ui/form-field';
import { editSwimmerDetails, saveBirthday } from '@/resources/own-times';
import { birthdayForm } from './forms';
import { PrivateSwimmerForm } from './private-swimmer-form';
import { SavedSwimmerScreen } from './saved-swimmer-screen';

function BirthdayForm({ profile, swimmer }: { profile: SwimmerProfile; swimmer: SavedSwimmer }) {
  const { enteredBirthday } = swimmer;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(birthdayForm(useToday(), profile.swims)),
    defaultValues: { birthday: enteredBirthday ? toTypedDate(enteredBirthday) : '' },
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const save = (birthday: string | null) =>
    saveBirthday(swimmer, birthday)
      .then(markSaved)
      .then(() => goBack(profileLink(swimmer.id)));
  const submit = handleSubmit(async ({ birthday }) => {
    const official = profile.swims.filter((swim) => !swim.unofficial);
    const message = birthdayConflict(birthday, swimmer.birthYear, official);
    if (!message || (await confirm({ title: 'Is that the birthday?', message, action: 'Use it anyway' }))) {
      await save(birthday);
    }
  });
  return (
    <>
      <FormField
        as={(field) => <DateField {...field} missingYear="refused" />}
        control={control}
        name="birthday"
        label="Birthday"
        hint="It settles the age group and the day of the next age-up. Only you and those you share with see it."
        onSubmitEditing={() => submit()}
      />
      <Button label="Save birthday" disabled={formState.isSubmitting} onPress={submit} />
      {enteredBirthday && <Button kind="secondary" label="Remove birthday" onPress={() => save(null)} />}
    </>
  );
}

function PrivateDetails({ profile, swimmer }: { profile: SwimmerProfile; swimmer: SavedSwimmer }) {
  const [opened] = useState(swimmer);
  const { id, name, sex, enteredBirthday, teamName, lsc } = opened;
  return (
    <>
      <PrivateSwimmerForm
        swims={profile.swims}
        start={{ name, sex, birthday: enteredBirthday, teamName, lsc }}
        action="Save changes"
        onSave={(details, markSaved) =>
          editSwimmerDetails(opened, details)
            .then(markSaved)
            .then(() => goBack(profileLink(id)))
        }
      />
      <Button
        kind="secondary"
        label="Link to official results"
        onPress={() => router.push(linkSwimmerLink(id))}
      />
    </>
  );
}

async function deleteAndLeave(swimmer: SavedSwimmer) {
  if (await deleteSwimmer(swimmer)) router.dismissTo('/swimmers');
}

export const EditSwimmerScreen = () => (
  <SavedSwimmerScreen title="Edit swimmer">
    {(profile, swimmer) => (
      <>
        {swimmer.isPrivate ? (
          <PrivateDetails profile={profile} swimmer={swimmer} />
        ) : (
          <BirthdayForm profile={profile} swimmer={swimmer} />
        )}
        <Button kind="danger" label="Delete swimmer" onPress={() => deleteAndLeave(swimmer)} />
      </>
    )}
  </SavedSwimmerScreen>
);
