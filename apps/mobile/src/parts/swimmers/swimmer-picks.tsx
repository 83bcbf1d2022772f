import type { Swimmer } from '@swimtrack/api/swimmers';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { searchFacts } from './describe';

interface SwimmerPicksProps {
  swimmers: readonly Swimmer[];
  onPick: (swimmer: Swimmer) => void;
}

export const SwimmerPicks = ({ swimmers, onPick }: SwimmerPicksProps) => (
  <Card flush>
    {swimmers.map((swimmer, at) => (
      <ListRow
        key={swimmer.id}
        first={at === 0}
        title={swimmer.name}
        subtitle={searchFacts(swimmer)}
        onPress={() => onPick(swimmer)}
      />
    ))}
  </Card>
);
