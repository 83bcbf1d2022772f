import { eventName } from '@swimtrack/core/event';
import { headline } from '@swimtrack/core/season-planning/national-cuts';
import { verdictLine } from '@swimtrack/core/season-planning/reason';
import type { Verdict } from '@swimtrack/core/season-planning/verdict';
import { cutName, editionName } from '@swimtrack/core/standards/names';
import { formatTime } from '@swimtrack/core/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { SwimmerProfile } from '@/resources/swimmers';
import { VerdictRow } from '@/parts/cuts/verdict-row';
import { SourceNote } from '@/parts/cuts/source-note';
import { Card } from '@/ui/card';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** "Futures: 0.84 to go". It names the time that counts where that is not the best, which the card shows. */
function shortStatus(verdict: Verdict, bestCs: number): string {
  const { meet, cut, timeCs } = verdict;
  const time = timeCs === null || timeCs === bestCs ? '' : `, with ${formatTime(timeCs)}`;
  return `${cutName(meet.publication, cut.level)}: ${verdictLine(verdict).toLowerCase()}${time}`;
}

interface NationalStatusProps {
  verdicts: Verdict[];
  bestCs: number;
  profile: SwimmerProfile;
}

/** The fastest national cut held and the next one, opening onto all of them. */
export function NationalStatus({ verdicts, bestCs, profile }: NationalStatusProps) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const { held, next } = headline(verdicts);
  const [first] = verdicts;
  if (!first) {
    return (
      <Text variant="small" tone="muted" grow>
        No national cut
      </Text>
    );
  }
  return (
    <>
      <Touchable
        accessibilityHint="Shows every national cut"
        onPress={() => setOpen(true)}
        style={styles.status}
      >
        {held && (
          <Text variant="small" bold tone={held.status === 'qualified' ? 'success' : 'text'}>
            {shortStatus(held, bestCs)}
          </Text>
        )}
        {(next ?? !held) && (
          <Text variant="small" tone={next?.status === 'too-old' ? 'warning' : 'accent'}>
            {shortStatus(next ?? first, bestCs)}
          </Text>
        )}
      </Touchable>
      {isOpen && (
        <Sheet title={`National cuts: ${eventName(first.event)}`} onClose={close}>
          <Card flush>
            {verdicts.map((verdict, index) => (
              <VerdictRow
                key={verdict.meet.publication.id}
                title={editionName(verdict.meet.publication)}
                verdict={verdict}
                profile={profile}
                first={index === 0}
                onLeave={close}
              >
                <SourceNote publication={verdict.meet.publication} />
              </VerdictRow>
            ))}
          </Card>
          <Text variant="small" tone="muted">
            The newest edition of each USA Swimming national meet. Tap one for the reason.
          </Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, flexShrink: 1, flexBasis: 80, justifyContent: 'center', paddingVertical: space.xs },
});
