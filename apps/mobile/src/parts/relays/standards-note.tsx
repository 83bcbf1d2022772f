import { sourceLine, tableName } from '@swimtrack/core/standards/names';
import { Text } from '@/ui/text';
import type { RelayStandards } from './data';
import { useRelayChoices } from './relay-choices';

export function StandardsNote({ standards: { publication, cuts, failed } }: { standards: RelayStandards }) {
  const { sex, race } = useRelayChoices();
  const [cut] = cuts;
  const hint = race.ageMax === null ? ' Try choosing an age group.' : '';
  const sentences = [
    'Tap a leg to lock a swimmer to it. Totals add flat-start bests, so a real relay is often faster.',
    publication && cut && `Cuts: ${tableName({ ...cut, sex })}, ${sourceLine(publication)}.`,
    publication && !cut && `These standards have no time for this relay.${hint}`,
    failed && 'The relay standards need a connection the first time.',
  ];
  return (
    <Text variant="small" tone="muted">
      {sentences.filter(Boolean).join(' ')}
    </Text>
  );
}
