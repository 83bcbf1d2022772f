import { ageRangeOn, formatAgeRange } from '@swimtrack/core/age';
import { ageGroupOf, bandName } from '@swimtrack/core/age-group';
import { router } from 'expo-router';
import { isSaved, type SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { useSaveSwimmer } from '@/parts/swimmers/data';
import { editSwimmerLink } from '@/parts/swimmers/links';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

/** Asks for the birthday only where not knowing it could show the wrong age group's cuts. */
export function BirthdayNotice({ profile: { swimmer, birth } }: { profile: SwimmerProfile }) {
  const today = useToday();
  const save = useSaveSwimmer();
  const age = birth && ageRangeOn(birth, today);
  if (age && ageGroupOf(age.min) === ageGroupOf(age.max)) return null;

  async function addBirthday() {
    if (isSaved(swimmer) || (await save(swimmer))) router.push(editSwimmerLink(swimmer.id));
  }
  return (
    <Notice action={<Button kind="quiet" label="Add birthday" onPress={addBirthday} />}>
      {age
        ? `Age ${formatAgeRange(age)}: showing ${bandName(ageGroupOf(age.min))} cuts.`
        : 'Age unknown, so age-group cuts cannot be shown.'}
    </Notice>
  );
}
