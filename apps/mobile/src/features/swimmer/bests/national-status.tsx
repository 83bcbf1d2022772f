import { eventName } from '@swimtrack/core/event';
import { headline, type MeetStanding } from '@swimtrack/core/season-planning/national-cuts';
import { statusLine } from '@swimtrack/core/season-planning/reason';
import { cutName, editionName } from '@swimtrack/core/standards/names';
import { formatGap } from '@swimtrack/core/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { SwimmerProfile } from '@/resources/swimmers';
import { QualificationRow } from '@/parts/cuts/qualification-row';
import { SourceNote } from '@/parts/cuts/source-note';
import { Card } from '@/ui/card';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** "Futures +0.84", "✓ Futures −0.20" or "Futures: time too old +0.22". */
function shortStatus(standing: MeetStanding): string {
  const { meet, cut, status, gapCs } = standing;
  const name = cutName(meet.publication, cut.level);
  const gap = gapCs === null ? '' : formatGap(gapCs);
  if (status === 'cannot-tell')
    return `${name}: needs ${standing.needs === 'birthday' ? 'the birthday' : 'the meet’s date'}`;
  if (status === 'qualified') return `✓ ${name} ${gap}`;
  return status === 'not-yet' ? `${name} ${gap}` : `${name}: ${statusLine(standing).toLowerCase()}`;
}

/** Two stops of one series share a short name. */
function titleOf({ meet }: MeetStanding, all: MeetStanding[]): string {
  const name = editionName(meet.publication);
  return all.filter((other) => editionName(other.meet.publication) === name).length > 1 ? meet.name : name;
}

/** The fastest national cut held and the next one, opening onto all of them. */
export function NationalStatus({
  standings,
  profile,
}: {
  standings: MeetStanding[];
  profile: SwimmerProfile;
}) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const { held, next } = headline(standings);
  const [first] = standings;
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
            {standings.map((standing, index) => (
              <QualificationRow
                key={standing.meet.publication.id}
                title={titleOf(standing, standings)}
                qualification={standing}
                meet={standing.meet}
                profile={profile}
                first={index === 0}
                note={!standing.meet.publication.confirmed && 'unconfirmed'}
                onLeave={close}
              >
                <SourceNote publication={standing.meet.publication} />
              </QualificationRow>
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
