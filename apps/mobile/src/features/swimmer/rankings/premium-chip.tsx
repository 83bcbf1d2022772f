import Lock from 'lucide-react-native/icons/lock';
import { usePlan } from '@/resources/subscription';
import { offerUpgrade } from '@/sync/upgrade-offer';
import { Chip, SelectChip, type ChoiceProps } from '@/ui/chip';

/** A ranking filter. Without Premium it shows a lock and opens the upgrade sheet. */
export function PremiumChip<Value extends string>(props: ChoiceProps<Value>) {
  if (usePlan().data === 'premium') return <SelectChip {...props} />;
  return (
    <Chip
      label={props.label}
      spokenLabel={`${props.label}: part of Premium`}
      icon={Lock}
      onPress={() => offerUpgrade('Premium filters rankings by level, age group and event.')}
    />
  );
}
