import { showSpace, useSpaces } from '@/resources/sharing';
import { SelectChip } from '@/ui/chip';
import { Row } from '@/ui/layout';

/** Only for those who have swimmers in two places. */
export function SpaceSwitcher() {
  const { spaces, current } = useSpaces();
  if (spaces.length < 2) return null;
  return (
    <Row>
      <SelectChip
        label="Whose swimmers"
        value={current?.id}
        options={spaces.map(({ id, name, isOwner }) => ({
          value: id,
          label: isOwner ? 'My swimmers' : `Shared by ${name}`,
        }))}
        onChange={(chosen) => spaces.filter(({ id }) => id === chosen).forEach(showSpace)}
      />
    </Row>
  );
}
