import { MAX_GROUP_LENGTH } from '@swimtrack/api/roster';
import { NO_GROUP } from '@swimtrack/core/club/training-groups';
import { useTrainingGroups } from '@/parts/swimmers/training-group';
import { Chip } from '@/ui/chip';
import { TextField, type FieldProps } from '@/ui/field';
import { Column, Row } from '@/ui/layout';

export const useGroupNames = (): string[] =>
  useTrainingGroups().flatMap(({ name }) => (name === NO_GROUP ? [] : name));

/** Takes a new name, or offers the groups that exist. `onPick` is for a form with nothing else to fill in. */
export function GroupField({ onPick, ...field }: FieldProps & { onPick?: (name: string) => void }) {
  const names = useGroupNames();
  const pick = onPick ?? field.onChangeText;
  return (
    <Column gap="sm">
      <TextField autoCapitalize="words" placeholder="Such as Gold" maxLength={MAX_GROUP_LENGTH} {...field} />
      {names.length > 0 && (
        <Row wrap>
          {names.map((name) => (
            <Chip key={name} label={name} onPress={() => pick?.(name)} />
          ))}
        </Row>
      )}
    </Column>
  );
}
