import { ANY_TIME } from '@swimtrack/core/standards/judge';
import type { Ladder } from '@swimtrack/core/standards/ladder';
import { sourceLine, tableName } from '@swimtrack/core/standards/names';
import { judgeCuts } from '@swimtrack/core/standards/set-check';
import { StyleSheet } from 'react-native';
import type { SwimmerProfile } from '@/resources/swimmers';
import { CutRow } from '@/parts/cuts/cut-row';
import { openGoalFor } from '@/parts/cuts/goal-link';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';

/** The level held and the two after it. */
export function NextCuts({
  profile: { swimmer, swims },
  ladder,
}: {
  profile: SwimmerProfile;
  ladder: Ladder;
}) {
  const { publication, rungs, reached, next, ageAssumed } = ladder;
  const from = reached ? rungs.indexOf(reached) : 0;
  const table = reached ?? next;
  return (
    <>
      <Card flush>
        <Text variant="small" tone="muted" style={styles.source}>
          {joinFacts(
            table && tableName({ ...table, sex: swimmer.sex }) + (ageAssumed ? ' (age assumed)' : ''),
            sourceLine(publication),
          )}
        </Text>
        {judgeCuts(swims, rungs.slice(from, from + 3), ANY_TIME).map((judged) => (
          <CutRow key={judged.cut.level} judged={judged} swimmerId={swimmer.id} publication={publication} />
        ))}
      </Card>
      {next && (
        <Button
          label={`Make ${next.level} a goal`}
          onPress={() => openGoalFor(swimmer.id, next, publication)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ source: { paddingHorizontal: 14, paddingVertical: space.sm } });
