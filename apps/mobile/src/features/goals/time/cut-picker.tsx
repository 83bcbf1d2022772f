import { formatTime } from '@swimtrack/core/time';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import type { Target } from '@/resources/goals';
import type { CutChoice } from './use-cut-choices';

interface CutPickerProps {
  choices: CutChoice[];
  chosen: Target | undefined;
  onChoose: (cut: Target) => void;
}

export function CutPicker({ choices, chosen, onChoose }: CutPickerProps) {
  if (choices.length === 0) {
    return (
      <Notice tone="muted">
        No faster cut for this event. Star a set under Standards to see its cuts here.
      </Notice>
    );
  }
  return (
    <Card flush>
      {choices.map(({ table, ...cut }, index) => (
        <ListRow
          key={`${cut.standardRef} ${cut.label}`}
          first={index === 0}
          icon={cut.standardRef === chosen?.standardRef && cut.label === chosen.label ? CircleCheck : Circle}
          title={`${cut.label} · ${formatTime(cut.targetCs)}`}
          subtitle={table}
          trailing={false}
          onPress={() => onChoose(cut)}
        />
      ))}
    </Card>
  );
}
