import { slugOf } from '@swimtrack/core/names';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ComponentRef } from 'react';
import { View } from 'react-native';
import { shareImage } from '@/platform/share-image';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { radius } from '@/ui/theme';
import { CutCard, type CutCardProps } from './cut-card';

export function ShareSheet({ onClose, ...card }: CutCardProps & { onClose: () => void }) {
  const picture = useRef<ComponentRef<typeof View>>(null);
  const [state, setState] = useState<'ready' | 'busy' | 'failed'>('ready');

  async function share() {
    if (!picture.current) return;
    setState('busy');
    const name = slugOf(`${card.swimmer.name} ${card.news.swim.event} cut`);
    setState(
      await shareImage(picture.current, name).then(
        () => 'ready' as const,
        () => 'failed' as const,
      ),
    );
  }

  return (
    <Sheet title="Share the cut" onClose={onClose}>
      <View style={{ alignSelf: 'center', borderRadius: radius.lg, overflow: 'hidden' }}>
        <View ref={picture} collapsable={false}>
          <CutCard {...card} />
        </View>
      </View>
      {state === 'failed' && <Notice tone="danger">Couldn’t make the picture. Try again.</Notice>}
      <Button icon={Share} label="Share the picture" busy={state === 'busy'} onPress={share} />
    </Sheet>
  );
}
