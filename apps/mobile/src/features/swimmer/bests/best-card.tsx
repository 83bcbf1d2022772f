import { formatDate } from '@swimtrack/core/calendar';
import { eventName } from '@swimtrack/core/event';
import { levelsMeet, type TargetMeet } from '@swimtrack/core/season-planning/meet';
import { verdictsAcross } from '@swimtrack/core/season-planning/national-cuts';
import { ladderOn } from '@swimtrack/core/standards/ladder';
import type { Publication } from '@swimtrack/core/standards/publication';
import type { Standing } from '@swimtrack/core/swim';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { GoalButton } from '@/parts/cuts/goal-button';
import { Ladder, NextCut } from '@/parts/cuts/ladder';
import { progressionLink } from '@/parts/swimmers/links';
import { LevelBadge } from '@/parts/cuts/level-badge';
import { Tag } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { joinFacts } from '@/ui/wording';
import { NationalStatus } from './national-status';

interface BestCardProps {
  best: Standing<SwimmerProfile['swims'][number]>;
  profile: SwimmerProfile;
  motivational: Publication[];
  /** Undefined until they have loaded. */
  nationalMeets: TargetMeet[] | undefined;
}

export function BestCard({ best, profile, motivational, nationalMeets }: BestCardProps) {
  const today = useToday();
  const swimmer = competitorOf(profile);
  const swimmerId = profile.swimmer.id;
  const ladder = ladderOn(motivational, swimmer, best, today);
  return (
    <Card flush testID={`best-${best.event}`}>
      <Touchable
        accessibilityHint="Shows the progression"
        onPress={() => router.push(progressionLink(swimmerId, best))}
        style={styles.top}
      >
        <Column gap="none">
          <Row>
            <Row wrap grow>
              <Text variant="heading">{eventName(best.event)}</Text>
              {best.unofficial && <Tag label="Unofficial" />}
            </Row>
            <Time cs={best.timeCs} variant="figure" />
            {ladder?.reached && <LevelBadge level={ladder.reached.level} />}
          </Row>
          <Text variant="small" tone="muted">
            {joinFacts(best.meetName, formatDate(best.date, today), best.leadOff && 'lead-off')}
          </Text>
        </Column>
        {ladder && <Ladder ladder={ladder} />}
      </Touchable>
      <Row spread wrap style={styles.foot}>
        {nationalMeets && (
          <NationalStatus
            verdicts={verdictsAcross(nationalMeets, swimmer, best)}
            bestCs={best.timeCs}
            profile={profile}
          />
        )}
        {ladder?.next ? (
          <GoalButton
            swimmerId={swimmerId}
            aim={{ cut: ladder.next, meet: levelsMeet(ladder.publication, today) }}
          >
            <NextCut ladder={ladder} />
          </GoalButton>
        ) : (
          ladder && <NextCut ladder={ladder} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: 14, paddingTop: space.md },
  foot: { minHeight: 44, rowGap: 0, paddingHorizontal: 14 },
});
