import { eventName } from '@swimtrack/core/event';
import { headline } from '@swimtrack/core/season-planning/national-cuts';
import { verdictLine } from '@swimtrack/core/season-planning/reason';
import type { Verdict } from '@swimtrack/core/season-planning/verdict';
import { cutName, editionName } from '@swimtrack/core/standards/names';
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

/** "Futures: 0.84 to go" or "Futures: qualified (unofficial time)". */
const shortStatus = (verdict: Verdict): string =>
  `${cutName(verdict.meet.publication, verdict.cut.level)}: ${verdictLine(verdict).toLowerCase()}`;

/** The fastest national cut held and the next one, opening onto all of them. */
export function NationalStatus({ verdicts, profile }: { verdicts: Verdict[]; profile: SwimmerProfile }) {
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
            {shortStatus(held)}
          </Text>
        )}
        {(next ?? !held) && (
          <Text variant="small" tone={next?.status === 'too-old' ? 'warning' : 'accent'}>
            {shortStatus(next ?? first)}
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
