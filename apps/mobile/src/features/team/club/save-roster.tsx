import type { Swimmer } from '@swimtrack/api/swimmers';
import { countOf } from '@swimtrack/core/numbers';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useSavedSwimmers } from '@/resources/swimmers';
import { Button } from '@/ui/button';
import { saveSwimmers } from '@/resources/teams';

/** Saves everyone whom the roster's filters show, and then leads on to the squad grid. */
export function SaveRoster({ shown }: { shown: Swimmer[] }) {
  const saved = useSavedSwimmers().data;
  if (!saved || shown.length === 0) return null;
  const savedIds = new Set(saved.map(({ id }) => id));
  const unsaved = shown.filter(({ id }) => !savedIds.has(id));
  if (unsaved.length === 0) {
    return (
      <Button
        kind="secondary"
        label="All saved. Enter a meet"
        onPress={() => router.push('/swimmers/squad')}
      />
    );
  }
  const who = countOf(unsaved.length, unsaved.length < shown.length ? 'more swimmer' : 'swimmer');
  return <Button icon={UserPlus} label={`Save ${who}`} onPress={() => saveSwimmers(unsaved)} />;
}
