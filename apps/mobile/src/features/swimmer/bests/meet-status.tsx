import { eventName } from '@swimtrack/core/event';
import { verdictsAtTargets } from '@swimtrack/core/season-planning/glance';
import { meetCutName, type TargetMeet } from '@swimtrack/core/season-planning/meet';
import { headline, verdictsAcross } from '@swimtrack/core/season-planning/national-cuts';
import { doubtLine, statusLine } from '@swimtrack/core/season-planning/reason';
import { sourceDoubts } from '@swimtrack/core/season-planning/verdict';
import type { Verdict } from '@swimtrack/core/season-planning/verdict';
import { editionName } from '@swimtrack/core/standards/names';
import { formatTime } from '@swimtrack/core/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SourceNote } from '@/parts/cuts/source-note';
import { VerdictRow } from '@/parts/cuts/verdict-row';
import type { Season } from '@/resources/season';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { Card } from '@/ui/card';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

type Best = Season['bests'][number]['best'];

/** "Made State" or "Futures: 0.84 to go". It names the time that counts where that is not the best beside it. */
function shortStatus(verdict: Verdict, best: Best): string {
  const { meet, cut, timeCs, status } = verdict;
  const name = meetCutName(meet, cut.level);
  const course = cut.course === best.course ? '' : ` ${cut.course}`;
  const time = timeCs === null || timeCs === best.timeCs ? '' : `, with ${formatTime(timeCs)}${course}`;
  // The row already says where the best came from.
  const said = verdict.swim === best ? sourceDoubts(best) : [];
  const doubts = doubtLine({
    status,
    doubts: verdict.doubts.filter((doubt) => !said.includes(doubt)),
  });
  const words = status === 'qualified' ? `Made ${name}` : `${name}: ${statusLine(verdict).toLowerCase()}`;
  return words + time + (doubts && ` (${doubts})`);
}

const titleOf = ({ name, publication }: TargetMeet) =>
  name === publication.name ? editionName(publication) : name;

interface MeetStatusProps {
  best: Best;
  profile: SwimmerProfile;
  season: Season;
  nationalMeets: TargetMeet[] | undefined;
}

/** The hardest meet that a best has made and the next within reach, opening onto every target and national cut. */
export function MeetStatus({ best, profile, season, nationalMeets = [] }: MeetStatusProps) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const swimmer = competitorOf(profile);
  const targets = season.ahead.map(({ meet }) => meet);
  const atTargets = verdictsAtTargets(targets, swimmer, best);
  const others = nationalMeets.filter(
    ({ publication }) => !atTargets.some(({ meet }) => meet.publication.id === publication.id),
  );
  const verdicts = [...atTargets, ...verdictsAcross(others, swimmer, best)];
  const { held, next } = headline(verdicts);
  if (verdicts.length === 0) {
    return (
      <Text variant="small" tone="muted" grow>
        {nationalMeets.length > 0 && 'No national cut'}
      </Text>
    );
  }
  return (
    <>
      <Touchable
        accessibilityHint="Shows this event at your meets and every national meet"
        onPress={() => setOpen(true)}
        style={styles.status}
      >
        {held && (
          <Text variant="small" bold tone={held.status === 'qualified' ? 'success' : 'text'}>
            {shortStatus(held, best)}
          </Text>
        )}
        {next && (
          <Text variant="small" tone={next.status === 'too-old' ? 'warning' : 'accent'}>
            {shortStatus(next, best)}
          </Text>
        )}
        {!held && !next && (
          <Text variant="small" tone="muted">
            {atTargets.length > 0 ? 'Meet and national cuts ›' : 'National cuts ›'}
          </Text>
        )}
      </Touchable>
      {isOpen && (
        <Sheet title={`${eventName(best.event)} cuts`} onClose={close}>
          <Card flush>
            {verdicts.map((verdict, index) => (
              <VerdictRow
                key={index}
                title={titleOf(verdict.meet)}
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
            Your meets, then the newest edition of each USA Swimming national meet. Tap one for the reason.
          </Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, flexShrink: 1, flexBasis: 80, justifyContent: 'center', paddingVertical: space.sm },
});
