import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useStories } from './data';
import { summarise } from './describe';
import { markSeen, type Unseen } from './last-seen';

export default function NewsCard({ unseen }: { unseen: Unseen[] }): ReactNode {
  const { onAccent } = useColors();
  const stories = useStories(unseen).data;
  const isNothingToTell = stories?.length === 0;
  useEffect(() => void (isNothingToTell && markSeen(unseen)), [isNothingToTell, unseen]);

  if (!stories?.length) return null;
  return (
    <Card tone="accent" flush style={styles.card} testID="whats-new">
      <Touchable onPress={() => router.push('/swimmers/news')} style={styles.open}>
        <Sparkles size={24} color={onAccent} />
        <Column gap="none" grow>
          <Text variant="heading" tone="onAccent">
            What’s new
          </Text>
          <Text variant="small" tone="onAccent">
            {summarise(stories)}
          </Text>
        </Column>
      </Touchable>
      <IconButton icon={X} tone="onAccent" label="Dismiss what’s new" onPress={() => markSeen(unseen)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  open: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: 14, paddingRight: 0 },
});
