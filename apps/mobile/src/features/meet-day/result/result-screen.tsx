import { isTyped, type AccountSwim } from '@swimtrack/api/account-swims';
import { countOf } from '@swimtrack/core/numbers';
import { sourceNote } from '@swimtrack/core/season-planning/reason';
import { stands } from '@swimtrack/core/swim';
import { formatTime } from '@swimtrack/core/time';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CutCard } from '@/parts/cuts/cut-card';
import { meetDayLink } from '@/parts/meet-day/links';
import { namesIn, swimTitle } from '@/parts/meet-day/wording';
import { SharePicture } from '@/parts/share-picture';
import type { DaySwim, Program } from '@/resources/meet-program';
import { Screen } from '@/shell/screen';
import { Button, IconButton } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useIsDark } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import { SummaryCard } from '../day/summary-card';
import { useMeaning, type Meaning, type SwimEarned } from '../meaning';
import { NoCutsNotice } from '../no-cuts-notice';
import { isGoodNews, plainHeadline, resultText } from '../result-wording';
import { WithProgram } from '../with-program';
import { Confetti } from './confetti';
import { ResultFacts } from './result-facts';
import { TimeSheet } from './time-sheet';

/** A meet's cut leads, since it changes the season. */
function cutHeadline(item: DaySwim, { cuts }: SwimEarned, meaning: Meaning) {
  const cut = cuts.at(-1);
  if (!cut) return null;
  const marginCs = cut.timeCs - (cut.countedCs ?? cut.timeCs);
  const events = cut.isMotivational ? 0 : meaning.eventsAt(item, cut);
  return {
    title: `Made ${cut.name}`,
    detail:
      (marginCs > 0 ? `by ${formatTime(marginCs)}.` : 'to the hundredth.') +
      (events > 1 ? ` That is ${countOf(events, 'event')}.` : ''),
  };
}

function Result({ program, item, result }: { program: Program; item: DaySwim; result: AccountSwim }) {
  const meaning = useMeaning(program);
  const [open, setOpen] = useState<'share' | 'time' | null>(null);
  const close = () => setOpen(null);
  const earned = meaning.earnedBy(item, result);
  const { title, detail } = cutHeadline(item, earned, meaning) ?? plainHeadline(result, earned);
  const isCelebrated = earned.cuts.length + earned.goals.length > 0;
  const isGood = isGoodNews(earned);
  // The light theme's gold is a brown.
  const cheer = useIsDark() ? 'warning' : 'accent';
  const day = meetDayLink(program.meet.id);
  const { swimmer } = item.profile;
  const time = resultText(item) ?? '';

  return (
    <Screen
      title={swimTitle(item, program)}
      subtitle={joinFacts(namesIn(program)(item), program.meet.name, sourceNote(result))}
      back={day}
      narrow
      actions={
        isTyped(result) && (
          <IconButton icon={Pencil} label="Change the time" tone="accent" onPress={() => setOpen('time')} />
        )
      }
    >
      <Column gap="xs" testID="answer" style={styles.answer}>
        {isCelebrated && <Confetti key={time} />}
        <Text
          center
          tone={result.dq ? 'muted' : 'text'}
          variant="hero"
          maxFontSizeMultiplier={1}
          style={!result.dq && [styles.time, time.length > 5 && styles.longTime]}
        >
          {time}
        </Text>
        <Text
          variant={isGood && title.length <= 20 ? 'title' : 'figure'}
          tone={isCelebrated ? cheer : isGood ? 'success' : 'text'}
          center
          role="heading"
          aria-level={2}
          style={styles.words}
        >
          {title}
        </Text>
        <Text tone="muted" center style={styles.words}>
          {detail}
        </Text>
      </Column>
      <NoCutsNotice meaning={meaning} />
      <ResultFacts result={result} earned={earned} stakes={meaning.stakesOf(item)} />
      {isGood && <Button label="Share a picture" onPress={() => setOpen('share')} />}
      <Button
        kind={isGood ? 'secondary' : 'primary'}
        label="Back to meet day"
        onPress={() => router.dismissTo(day)}
      />
      {open === 'time' && <TimeSheet item={item} program={program} meaning={meaning} onClose={close} />}
      {open === 'share' && (
        <SharePicture title="Share the swim" name={`${swimmer.name} ${result.event}`} onClose={close}>
          {earned.cuts.length > 0 && stands(result) ? (
            <CutCard swimmer={swimmer} news={{ ...earned, kind: 'swim', swim: result }} />
          ) : (
            <SummaryCard program={program} swims={[item]} meaning={meaning} />
          )}
        </SharePicture>
      )}
    </Screen>
  );
}

export function ResultScreen() {
  const { swimId } = useLocalSearchParams<{ swimId?: string }>();
  return (
    <WithProgram>
      {(program) => {
        const item = program.swims.find(({ swim }) => swim.id === swimId);
        return item?.result ? (
          <Result program={program} item={item} result={item.result} />
        ) : (
          <Redirect href={meetDayLink(program.meet.id)} />
        );
      }}
    </WithProgram>
  );
}

const styles = StyleSheet.create({
  answer: { minHeight: 190, justifyContent: 'center', paddingVertical: space.lg },
  time: { fontSize: 76, lineHeight: 88, fontWeight: '800', letterSpacing: -2 },
  longTime: { fontSize: 60, lineHeight: 72 },
  words: { paddingHorizontal: 40 },
});
