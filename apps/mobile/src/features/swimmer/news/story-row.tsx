import { router, type Href } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import Target from 'lucide-react-native/icons/target';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Trophy from 'lucide-react-native/icons/trophy';
import { useToday } from '@/sync/today';
import { goalLink } from '@/parts/goal-wording';
import { progressionLink } from '@/parts/swimmers/links';
import { Box } from '@/platform/elements';
import { LevelBadge } from '@/parts/cuts/level-badge';
import { IconButton } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ruleAbove, space, themedStyles, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { topicOf, type Story } from './data';
import { describe } from './describe';

const MARKS = {
  correction: { Icon: CircleAlert, tone: 'warning' },
  cut: { Icon: Trophy, tone: 'success' },
  goal: { Icon: Target, tone: 'success' },
  best: { Icon: TrendingDown, tone: 'accent' },
} as const;

const linkOf = (story: Story): Href =>
  story.kind === 'goal'
    ? goalLink(story.goal.id)
    : progressionLink(story.profile.swimmer.id, story.kind === 'swim' ? story.swim : story.was);

export function StoryRow({ story, first, onShare }: { story: Story; first: boolean; onShare: () => void }) {
  const styles = useStyles();
  const colors = useColors();
  const { title, detail } = describe(story, useToday());
  const { name } = story.profile.swimmer;
  const { Icon, tone } = MARKS[topicOf(story)];
  const cut = story.kind === 'swim' ? story.cuts.at(-1) : undefined;
  return (
    <Box testID="story" style={[styles.row, !first && styles.ruled]}>
      <Touchable onPress={() => router.push(linkOf(story))} style={styles.open}>
        <Box style={styles.mark}>
          {cut?.isMotivational ? (
            <LevelBadge compact level={cut.level} />
          ) : (
            <Icon size={24} color={colors[tone]} />
          )}
        </Box>
        <Column gap="none" grow>
          <Text variant="small" tone="muted" bold>
            {name}
          </Text>
          <Text bold>{title}</Text>
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        </Column>
      </Touchable>
      {cut && <IconButton icon={Share} tone="accent" label={`Share: ${name}, ${title}`} onPress={onShare} />}
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    backgroundColor: colors.surface,
  },
  ruled: ruleAbove(colors),
  open: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  mark: { minWidth: 42, alignItems: 'center' },
}));
