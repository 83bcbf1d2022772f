import { levelsMeet } from '@swimtrack/core/season-planning/meet';
import { doubtLine } from '@swimtrack/core/season-planning/reason';
import { sharedDoubts, verdictOnCut } from '@swimtrack/core/season-planning/verdict';
import type { Ladder } from '@swimtrack/core/standards/ladder';
import { sourceLine, tableName } from '@swimtrack/core/standards/names';
import { StyleSheet } from 'react-native';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { CutRow } from '@/parts/cuts/cut-row';
import { openGoalFor } from '@/parts/cuts/goal-link';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';

/** The level held and the two after it. */
export function NextCuts({ profile, ladder }: { profile: SwimmerProfile; ladder: Ladder }) {
  const { publication, rungs, reached, next } = ladder;
  const { swimmer } = profile;
  const meet = levelsMeet(publication, useToday());
  const from = reached ? rungs.indexOf(reached) : 0;
  const verdicts = rungs.slice(from, from + 3).map((cut) => verdictOnCut(meet, competitorOf(profile), cut));
  const stated = sharedDoubts(verdicts);
  const table = reached ?? next;
  return (
    <>
      <Card flush>
        <Text variant="small" tone="muted" style={styles.source}>
          {joinFacts(
            table && tableName({ ...table, sex: swimmer.sex }),
            sourceLine(publication),
            doubtLine({ doubts: stated }),
          )}
        </Text>
        {verdicts.map((verdict) => (
          <CutRow key={verdict.cut.level} {...{ verdict, profile, stated }} />
        ))}
      </Card>
      {next && (
        <Button
          label={`Make ${next.level} a goal`}
          onPress={() => openGoalFor(swimmer.id, { meet, cut: next })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ source: { paddingHorizontal: 14, paddingVertical: space.sm } });
