import type { Swimmer } from '@swimtrack/api/swimmers';
import { router } from 'expo-router';
import { useSwimmerSearch } from '@/parts/swimmers/data';
import { linkSwimmerLink } from '@/parts/swimmers/links';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

/** Tells the keeper of a private swimmer when someone very like them has been imported. */
export function LinkNotice({ swimmer }: { swimmer: Swimmer }) {
  const found = useSwimmerSearch({ q: swimmer.name }, true).data?.items;
  const likely = found?.find(
    ({ sex, birthYear }) => sex === swimmer.sex && (birthYear ?? swimmer.birthYear) === swimmer.birthYear,
  );
  if (!likely) return null;
  const open = () => router.push(linkSwimmerLink(swimmer.id));
  return (
    <Notice tone="accent" action={<Button kind="quiet" label="Link" onPress={open} />}>
      Official results found for {likely.name}
      {likely.teamName && ` of ${likely.teamName}`}
    </Notice>
  );
}
