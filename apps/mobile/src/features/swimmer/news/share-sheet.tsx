import { slugOf } from '@swimtrack/core/names';
import Share from 'lucide-react-native/icons/share';
import { useRef, type ComponentRef } from 'react';
import { View } from 'react-native';
import { useAction } from '@/sync/use-action';
import { shareImage } from '@/platform/share-image';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { radius } from '@/ui/theme';
import { CutCard, type CutCardProps } from './cut-card';

export function ShareSheet({ onClose, ...card }: CutCardProps & { onClose: () => void }) {
  const picture = useRef<ComponentRef<typeof View>>(null);
  const name = slugOf(`${card.swimmer.name} ${card.news.swim.event} cut`);
  const share = useAction((view: ComponentRef<typeof View>) => shareImage(view, name));

  return (
    <Sheet title="Share the cut" onClose={onClose}>
      <View style={{ alignSelf: 'center', borderRadius: radius.lg, overflow: 'hidden' }}>
        <View ref={picture} collapsable={false}>
          <CutCard {...card} />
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
