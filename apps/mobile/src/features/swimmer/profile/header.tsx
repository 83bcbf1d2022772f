import { lscName } from '@swimtrack/core/lsc';
import { countOf } from '@swimtrack/core/numbers';
import { nextAgeUp } from '@swimtrack/core/season-planning/birthday';
import { Link, router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { isPrivate, isSaved, type SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { useSaveSwimmer } from '@/parts/swimmers/data';
import { ageOf } from '@/parts/swimmers/describe';
import { addTimesLink, editSwimmerLink } from '@/parts/swimmers/links';
import { Button, IconButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';

const AGE_UP_NOTICE_DAYS = 180;

function ageUpLine({ birth }: SwimmerProfile, today: string): string | null {
  const { age, days = null } = (birth && nextAgeUp(birth, today)) ?? {};
  return days !== null && days <= AGE_UP_NOTICE_DAYS ? `turns ${age} in ${countOf(days, 'day')}` : null;
}

/** "12 · Demo Aquatics · turns 13 in 41 days", to sit inside a line of text. With no age-up near, the LSC. */
export function ProfileFacts({ profile }: { profile: SwimmerProfile }) {
  const { teamId, teamName, lsc } = profile.swimmer;
  const today = useToday();
  const age = ageOf(profile, today);
  const more = ageUpLine(profile, today) ?? (lsc && !teamName ? lscName(lsc) : lsc);
  if (!teamId || !teamName)
    return joinFacts(age, teamName, more, !teamName && isPrivate(profile.swimmer) && 'Added by you');
  return (
    <>
      {age && `${age} · `}
      <Link href={{ pathname: '/swimmers/team/[teamId]', params: { teamId } }}>
        <Text variant="small" tone="accent" bold>
          {teamName}
        </Text>
      </Link>
      {more && ` · ${more}`}
    </>
  );
}

export function ProfileActions({ profile: { swimmer } }: { profile: SwimmerProfile }) {
  const save = useSaveSwimmer();
  if (!isSaved(swimmer)) return <Button kind="quiet" label="Save" onPress={() => save(swimmer)} />;
  return (
    <>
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
