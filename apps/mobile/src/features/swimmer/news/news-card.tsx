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
import { joinFacts } from '@/ui/wording';
import { useStories } from './data';
import { headlineOf, summarise } from './describe';
import { markSeen, type Unseen } from './last-seen';

interface NewsCardProps {
  unseen: Unseen[];
  /** There the season has the accent card. */
  isOnProfile: boolean;
}

export default function NewsCard({ unseen, isOnProfile }: NewsCardProps): ReactNode {
  const colors = useColors();
  const stories = useStories(unseen).data;
  const isNothingToTell = stories?.length === 0;
  useEffect(() => void (isNothingToTell && markSeen(unseen)), [isNothingToTell, unseen]);

  if (!stories?.length) return null;
  const headline = headlineOf(stories);
  const tone = isOnProfile ? 'accent' : 'onAccent';
  return (
    <Card
      tone={isOnProfile ? 'surface' : 'accent'}
      flush
      style={styles.card}
      testID={isOnProfile ? 'profile-news' : 'whats-new'}
    >
      <Touchable onPress={() => router.push('/swimmers/news')} style={styles.open}>
        <Sparkles size={24} color={colors[tone]} />
        <Column gap="none" grow>
          <Text variant={headline ? 'small' : 'heading'} tone={tone}>
            What’s new
          </Text>
          {headline && (
            <Text variant="heading" tone={tone}>
              {headline.title}
            </Text>
          )}
          <Text variant="small" tone={tone}>
            {joinFacts(headline?.doubts, summarise(stories))}
          </Text>
        </Column>
      </Touchable>
      <IconButton icon={X} tone={tone} label="Dismiss what’s new" onPress={() => markSeen(unseen)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  open: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: 14, paddingRight: 0 },
});
