import { useAtom } from 'jotai';
import { upgradeReasonAtom } from '@/data/upgrade-offer';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function UpgradeSheet() {
  const [reason, setReason] = useAtom(upgradeReasonAtom);
  if (!reason) return null;
  return (
    <Sheet title="Upgrade to Premium" onClose={() => setReason(null)}>
      <Text>{reason}</Text>
    </Sheet>
  );
}
