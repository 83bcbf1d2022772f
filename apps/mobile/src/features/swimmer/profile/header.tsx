import { lscName } from '@swimtrack/core/lsc';
import { Link, router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { isPrivate, isSaved, type SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { pickAndOpen } from '@/parts/files/open-file-button';
import { useSaveSwimmer } from '@/parts/swimmers/data';
import { ageOf } from '@/parts/swimmers/describe';
import { addTimesLink, editSwimmerLink } from '@/parts/swimmers/links';
import { Button, IconButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';

/** "12 · Demo Aquatics · Pacific", to sit inside a line of text. */
export function ProfileFacts({ profile }: { profile: SwimmerProfile }) {
  const { teamId, teamName, lsc } = profile.swimmer;
  const age = ageOf(profile, useToday());
  const region = lsc && lscName(lsc);
  if (!teamId || !teamName)
    return joinFacts(age, teamName, region, !teamName && isPrivate(profile.swimmer) && 'Added by you');
  return (
    <>
      {age && `${age} · `}
      <Link href={{ pathname: '/swimmers/team/[teamId]', params: { teamId } }}>
        <Text variant="small" tone="accent" bold>
          {teamName}
        </Text>
      </Link>
      {region && ` · ${region}`}
    </>
  );
}

export function ProfileActions({ profile: { swimmer } }: { profile: SwimmerProfile }) {
  const save = useSaveSwimmer();
  if (!isSaved(swimmer)) return <Button kind="quiet" label="Save" onPress={() => save(swimmer)} />;
  return (
    <>
      <IconButton icon={FileUp} label="Open a file" tone="accent" onPress={() => pickAndOpen()} />
      <IconButton
        icon={Plus}
        label="Add times"
        tone="accent"
        onPress={() => router.push(addTimesLink(swimmer.id))}
      />
      <IconButton
        icon={Pencil}
        label="Edit swimmer"
        onPress={() => router.push(editSwimmerLink(swimmer.id))}
      />
    </>
  );
}
