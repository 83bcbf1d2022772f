import { COURSES, eventName } from '@swimtrack/core/event';
import { typeableEvents } from '@swimtrack/core/own-times/checks';
import { outcomeText } from '@swimtrack/core/swim';
import { useLocalSearchParams } from 'expo-router';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState } from 'react';
import { useOwnTimes, type SwimmerProfile } from '@/resources/swimmers';
import { profileLink } from '@/parts/swimmers/links';
import { goBack } from '@/shell/screen';
import { Button } from '@/ui/button';
import { plainChoices } from '@/ui/chip';
import { confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/empty-state';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { deleteTime } from '@/resources/own-times';
import { PasteForm } from './paste-form';
import { SavedSwimmerScreen } from './saved-swimmer-screen';
import { TimeForm } from './time-form';

const WAYS = ['Type a time', 'Paste several'] as const;

function AddTimes({ profile }: { profile: SwimmerProfile }) {
  const params = useLocalSearchParams<{ event?: string; course?: string; way?: string }>();
  const [way, setWay] = useState<(typeof WAYS)[number]>(WAYS[params.way === 'paste' ? 1 : 0]);
  const course = COURSES.find((known) => known === params.course) ?? profile.swims[0]?.course ?? 'SCY';
  const event = typeableEvents(course).find((known) => known === params.event) ?? '50 FR';
  const onDone = () => goBack(profileLink(profile.swimmer.id));
  return (
    <>
      <Segmented label="How to add" value={way} options={plainChoices(WAYS)} onChange={setWay} />
      {way === 'Type a time' ? (
        <TimeForm profile={profile} start={{ event, course }} onDone={onDone} />
      ) : (
        <PasteForm profile={profile} startCourse={course} onDone={onDone} />
      )}
      <Text variant="small" tone="muted">
        Your times are unofficial and seen only by you and those you share with. They count for cuts and
        goals, never for rankings, and give way when the official result arrives.
      </Text>
    </>
  );
}

function EditTime({ profile }: { profile: SwimmerProfile }) {
  const { timeId } = useLocalSearchParams<{ timeId: string }>();
  const time = useOwnTimes().data?.find(
    ({ id, swimmerId }) => id === timeId && swimmerId === profile.swimmer.id,
  );
  if (!time) return <EmptyState icon={TimerOff} title="This time was deleted" />;

  const onDone = () => goBack(profileLink(profile.swimmer.id));
  const remove = async () => {
    const title = `Delete ${eventName(time.event)} ${outcomeText(time)}?`;
    if (!(await confirm({ title, message: 'It will stop counting for cuts and goals.', action: 'Delete' })))
      return;
    await deleteTime(time);
    onDone();
  };
  return (
    <>
      {time.dq ? (
        <Text>{eventName(time.event)}: DQ. It counts for nothing.</Text>
      ) : (
        <TimeForm profile={profile} start={time} onDone={onDone} />
      )}
      <Button kind="danger" label="Delete time" onPress={remove} />
    </>
  );
}

/** With `timeId`, edits that time. */
export function TimesScreen() {
  const { timeId } = useLocalSearchParams<{ timeId?: string }>();
  return (
    <SavedSwimmerScreen title={timeId ? 'Edit time' : 'Add times'}>
      {(profile) => (timeId ? <EditTime profile={profile} /> : <AddTimes profile={profile} />)}
    </SavedSwimmerScreen>
  );
}
