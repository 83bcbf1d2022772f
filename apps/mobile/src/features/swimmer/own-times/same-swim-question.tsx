import { isTyped } from '@swimtrack/api/account-swims';
import { formatDate } from '@swimtrack/core/calendar';
import { countOf } from '@swimtrack/core/numbers';
import { matchOwnSwims, swimMark } from '@swimtrack/core/own-times/same-swim';
import { outcomeText } from '@swimtrack/core/swim';
import { useMemo, useState } from 'react';
import { deleteTime, editTime } from '@/resources/own-times';
import { type SwimmerProfile } from '@/resources/swimmers';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { raceName } from '@/parts/race-name';
import { joinFacts } from '@/ui/wording';

/** Asks about a time that the family added and an official swim that may be the same one. */
export function SameSwimQuestion({ profile: { sources, swims } }: { profile: SwimmerProfile }) {
  const [isOpen, setOpen] = useState(false);
  const [question, ...later] = useMemo(() => {
    const results = swims.filter((swim) => !isTyped(swim));
    return matchOwnSwims(sources.typed, results).matches.filter(({ likeness }) => likeness !== 'same');
  }, [sources, swims]);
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
              title={`Yours: ${outcomeText(own)}`}
              subtitle={joinFacts(formatDate(own.date), own.meetName)}
            />
            <ListRow
              title={`${official.file ? 'In the file' : 'Official'}: ${outcomeText(official)}`}
              subtitle={joinFacts(formatDate(official.date), official.meetName)}
            />
          </Card>
          <Text variant="small" tone="muted">
            Until you answer,{' '}
            {likeness === 'likely'
              ? `only the ${official.file ? 'file’s' : 'official'} swim counts`
              : 'both count'}
            .
          </Text>
          <Button label="Same swim: remove mine" onPress={answerWith(() => deleteTime(own))} />
          <Button kind="secondary" label="Two swims: keep both" onPress={answerWith(keepBoth)} />
        </Sheet>
      )}
    </>
  );
}
