import { slugOf } from '@swimtrack/core/names';
import Share from 'lucide-react-native/icons/share';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { shareImage } from '@/platform/share-image';
import { useAction } from '@/sync/use-action';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { radius } from '@/ui/theme';

interface SharePictureProps {
  title: string;
  /** Names the file. */
  name: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that shows its children, and shares them as a picture. */
export function SharePicture({ title, name, onClose, children }: SharePictureProps) {
  const picture = useRef<ComponentRef<typeof View>>(null);
  const share = useAction((view: ComponentRef<typeof View>) => shareImage(view, slugOf(name)));

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={{ alignSelf: 'center', borderRadius: radius.lg, overflow: 'hidden' }}>
        <View ref={picture} collapsable={false}>
          {children}
        </View>
      </View>
      {share.error && <Notice tone="danger">Couldn’t make the picture. Try again.</Notice>}
      <Button
        icon={Share}
        label="Share the picture"
        busy={share.isPending}
        onPress={() => picture.current && share.mutate(picture.current)}
      />
    </Sheet>
  );
}
