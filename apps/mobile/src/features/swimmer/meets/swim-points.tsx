import type { AccountSwim } from '@swimtrack/api/account-swims';
import { scoreSwim, type SwimPoints as Score } from '@swimtrack/core/points/score-swim';
import type { Sex } from '@swimtrack/core/sex';
import { usePointsTables } from '@/resources/points';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';

function Points({ score: { powerPoints, finaPoints } }: { score: Score }) {
  if (powerPoints === null && finaPoints === null) return null;
  return (
    <Text variant="small" tone="muted">
      {joinFacts(
        powerPoints !== null && `${powerPoints} Power Points (unofficial)`,
        finaPoints !== null && `${finaPoints} World Aquatics`,
      )}
    </Text>
  );
}

interface SwimPointsProps {
  swim: AccountSwim;
  sex: Sex;
}

function ScoredOnDevice({ swim, sex }: SwimPointsProps) {
  const tables = usePointsTables().data;
  return tables && <Points score={scoreSwim(tables, swim, sex)} />;
}

/** An official swim brings its points, so only a typed one needs the tables loaded. */
export const SwimPoints = ({ swim, sex }: SwimPointsProps) =>
  swim.unofficial ? <ScoredOnDevice swim={swim} sex={sex} /> : <Points score={swim} />;
