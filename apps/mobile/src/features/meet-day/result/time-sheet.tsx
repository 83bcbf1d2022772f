import { accountSwims } from '@swimtrack/api/account-swims';
import { isRelay } from '@swimtrack/core/event';
import { hasResult } from '@swimtrack/core/meet-day/program';
import { formatTime } from '@swimtrack/core/time';
import { readTypedTime } from '@swimtrack/core/typed-time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TimeField } from '@/parts/fields/time-field';
import { namesIn, placeLine, swimTitle, whenLine } from '@/parts/meet-day/wording';
import { swimWrites } from '@/resources/meet-days';
import type { DaySwim, Program } from '@/resources/meet-program';
import { editTime } from '@/resources/own-times';
import { useOwnTimes } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';
import { StakeLines } from '../day/stake-lines';
import type { Meaning } from '../meaning';
import { earnedLine, isGoodNews } from '../result-wording';
import { canBeTyped, clearResult, ownTimeOf, saveResult, type Outcome } from './save-result';

interface TimeSheetProps {
  item: DaySwim;
  program: Program;
  meaning: Meaning;
  onClose: () => void;
  /** After an individual result. */
  onSaved?: () => unknown;
  /** Opens the swim's heat and lane. */
  onChange?: () => void;
}

/** Takes a swim's result, and says what it means as soon as the digits make a time. */
export function TimeSheet({ item, program, meaning, onClose, onSaved, onChange }: TimeSheetProps) {
  const today = useToday();
  const { meet } = program;
  const { swim, result, profile } = item;
  const ownTimes = useOwnTimes().data ?? [];
  const typed = ownTimes.find(({ id }) => id === (result?.id ?? swim.id));
  const heldCs = result?.timeCs ?? swim.relayCs;
  const [text, setText] = useState(heldCs ? formatTime(heldCs) : '');
  const [isTried, setTried] = useState(false);
  const race = { event: swim.event, course: meet.course };
  const { timeCs, problem } = readTypedTime(text, race);
  const isIndividual = !isRelay(swim.event);

  async function save(outcome: Outcome) {
    // A relay's result is that of each of its swimmers.
    const sharing = program.swims.filter(
      ({ swim: other }) =>
        other === swim ||
        (!isIndividual &&
          swim.eventNumber !== null &&
          swim.lane !== null &&
          (['eventNumber', 'round', 'heat', 'lane'] as const).every((field) => other[field] === swim[field])),
    );
    // A time that was typed before the rounds were known turns out to be the prelim.
    const earlier = program.swims.find(
      ({ swim: other }) =>
        other.swimmerId === swim.swimmerId && other.event === swim.event && other.round === null,
    );
    const prelim =
      swim.round === 'final' && ownTimes.find(({ id, round }) => id === earlier?.swim.id && !round);
    if (prelim) await editTime(prelim, { ...prelim, round: 'prelim' });
    for (const each of sharing) await saveResult(each, meet, outcome, today, typed);
    onClose();
    if (isIndividual) onSaved?.();
  }
  const saveTime = () => (timeCs ? save({ timeCs, dq: false }) : setTried(true));

  const [draft] =
    timeCs && isIndividual
      ? accountSwims(
          profile.swimmer,
          [],
          [
            {
              ...ownTimeOf(item, meet, { timeCs, dq: false }, today),
              ...typed,
              timeCs,
              dq: false,
              swimmerId: swim.swimmerId,
            },
          ],
        ).swims
      : [];
  const earned = draft && meaning.earnedBy(item, draft);

  return (
    <Sheet title={joinFacts(namesIn(program)(item), swimTitle(item, program))} onClose={onClose}>
      {canBeTyped(item, meet, today) ? (
        <>
          <TimeField
            label="Time"
            race={race}
            autoFocus
            selectTextOnFocus
            value={text}
            hint="Digits are enough: 10520 is 1:05.20"
            error={isTried ? problem : undefined}
            onChangeText={setText}
            onSubmitEditing={saveTime}
            maxFontSizeMultiplier={1.3}
            style={styles.time}
          />
          {draft && earned ? (
            <Text
              variant="heading"
              tone={isGoodNews(earned) ? 'success' : 'text'}
              aria-live="polite"
              style={styles.answer}
            >
              {earnedLine(draft, earned)}
            </Text>
          ) : (
            <StakeLines item={item} meaning={meaning} />
          )}
          <Button label="Save the time" onPress={saveTime} />
          <Row>
            <Button
              kind="secondary"
              grow
              label="DQ"
              onPress={() => save({ timeCs: timeCs ?? null, dq: true })}
            />
            {hasResult(item) ? (
              <Button
                kind="secondary"
                grow
                label="Clear the result"
                onPress={() => clearResult(item, typed).then(onClose)}
              />
            ) : (
              <Button
                kind="secondary"
                grow
                label="Did not swim"
                onPress={() => swimWrites.edit(swim, { outcome: 'scratched' }).then(onClose)}
              />
            )}
          </Row>
        </>
      ) : (
        <>
          <Text bold>
            {joinFacts(swim.eventNumber && `Event ${swim.eventNumber}`, placeLine(item), whenLine(item))}
          </Text>
          <StakeLines item={item} meaning={meaning} />
          <Text tone="muted">The time can be typed on the day.</Text>
        </>
      )}
      {onChange && <Button kind="quiet" label="Change the heat or lane" onPress={onChange} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  time: { minHeight: 68, fontSize: 36, fontWeight: '700', textAlign: 'center' },
  /** As tall as the lines that it replaces, so that the buttons stay under the thumb. */
  answer: { minHeight: 40 },
});
