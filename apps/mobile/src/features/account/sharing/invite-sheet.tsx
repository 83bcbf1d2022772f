import type { Invite } from '@swimtrack/api/spaces';
import { dateOf, formatDate } from '@swimtrack/core/calendar';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import { shareLink } from '@/platform/share-link';
import { useToday } from '@/sync/today';
import { useAction } from '@/sync/use-action';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { QrCode } from './qr-code';

const ON_THIS_COMPUTER = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])[:/]/;

export function InviteSheet({ invite: { url, expires }, onClose }: { invite: Invite; onClose: () => void }) {
  const copy = useAction(() => setStringAsync(url));
  const lastDay = formatDate(dateOf(Date.parse(expires)), useToday());
  return (
    <Sheet title="Invite one person" onClose={onClose}>
      <Text tone="muted">{`Let them scan this with their camera, or send the link. It works once, until ${lastDay}.`}</Text>
      <QrCode text={url} label="QR code of the link" />
      <Text variant="small" center testID="invite-link">
        {url}
      </Text>
      {ON_THIS_COMPUTER.test(url) && (
        <Notice>
          This address opens only on this computer. For other devices, the server needs a PUBLIC_URL.
        </Notice>
      )}
      {shareLink && <Button icon={Send} label="Send link" onPress={() => shareLink?.(url)} />}
      <Button
        kind={shareLink ? 'secondary' : 'primary'}
        icon={copy.data ? Check : Copy}
        label={copy.data ? 'Copied' : 'Copy link'}
        onPress={() => copy.mutate()}
      />
    </Sheet>
  );
}
