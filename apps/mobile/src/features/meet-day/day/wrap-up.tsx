import Share from 'lucide-react-native/icons/share';
import { Lanes } from '@/parts/meet-day/lanes';
import type { DaySwim } from '@/resources/meet-program';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

import type { Meaning } from '../meaning';
import { summarize } from './summary-card';

interface WrapUpProps {
  swims: readonly DaySwim[];
  meaning: Meaning;
  onShare: () => void;
}

/** Leads the day once no swim is left. */
export function WrapUp({ swims, meaning, onShare }: WrapUpProps) {
  const { title, detail, doubts } = summarize(swims, meaning);
  return (
    <Card tone="accent">
      <Lanes />
      <Column gap="none">
        <Text tone="onAccent">How it went</Text>
        <Text variant="title" tone="onAccent" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text tone="onAccent">{[detail, doubts].filter(Boolean).join('\n')}</Text>
      </Column>
      <Button kind="secondary" icon={Share} label="Share the meet" onPress={onShare} />
    </Card>
  );
}
