import { formatDate } from '@swimtrack/core/calendar';
import { countOf } from '@swimtrack/core/numbers';
import { matchOwnSwims, swimMark } from '@swimtrack/core/own-times/same-swim';
import { formatTime } from '@swimtrack/core/time';
import { useMemo, useState } from 'react';
import { deleteTime, editTime } from '@/resources/own-times';
import { useOwnTimes, type SwimmerProfile } from '@/resources/swimmers';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { raceName } from '@/parts/race-name';
import { joinFacts } from '@/ui/wording';

/** Asks about a time that the family added and an official swim that may be the same one. */
export function SameSwimQuestion({ profile: { swimmer, swims } }: { profile: SwimmerProfile }) {
  const ownTimes = useOwnTimes().data;
  const [isOpen, setOpen] = useState(false);
  const [question, ...later] = useMemo(() => {
    const own = ownTimes?.filter(({ swimmerId }) => swimmerId === swimmer.id) ?? [];
    const official = swims.filter(({ unofficial }) => !unofficial);
    return matchOwnSwims(own, official).matches.filter(({ likeness }) => likeness !== 'same');
  }, [ownTimes, swimmer.id, swims]);
  if (!question) return null;

  const { own, official, likeness } = question;
  const keepBoth = () =>
    editTime(own, { ...own, separateFrom: [...(own.separateFrom ?? []), swimMark(official)] });
  const answerWith = (answer: () => Promise<unknown>) => () => {
    setOpen(later.length > 0);
    return answer();
  };
  return (
    <>
      <Notice action={<Button kind="quiet" label="Check" onPress={() => setOpen(true)} />}>
        {later.length > 0
          ? `${countOf(later.length + 1, 'time')} that you added may be in the official results.`
          : `The ${raceName(own)} that you added may be in the official results.`}
      </Notice>
      {isOpen && (
        <Sheet title="Is this the same swim?" onClose={() => setOpen(false)}>
          <Text variant="heading">{raceName(own)}</Text>
          <Card flush>
            <ListRow
              first
              title={`Yours: ${formatTime(own.timeCs)}`}
              subtitle={joinFacts(formatDate(own.date), own.meetName)}
            />
            <ListRow
              title={`Official: ${official.dq || !official.timeCs ? 'DQ' : formatTime(official.timeCs)}`}
              subtitle={joinFacts(formatDate(official.date), official.meetName)}
            />
          </Card>
          <Text variant="small" tone="muted">
            Until you answer, {likeness === 'likely' ? 'only the official swim counts' : 'both count'}.
          </Text>
          <Button label="Same swim: remove mine" onPress={answerWith(() => deleteTime(own))} />
          <Button kind="secondary" label="Two swims: keep both" onPress={answerWith(keepBoth)} />
        </Sheet>
      )}
    </>
  );
}
