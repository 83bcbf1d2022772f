import { StyleSheet } from 'react-native';
import { Box } from '@/platform/elements';
import { badgeShape } from '@/ui/badge';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useLevelColors } from './level-colors';

export function LevelBadge({ level, compact }: { level: string; compact?: boolean }) {
  const { fill } = useLevelColors()(level);
  return (
    <Box style={[badgeShape, compact && styles.compact, { backgroundColor: fill }]}>
      <Text variant="tiny" center style={styles.level}>
        {level}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  compact: { paddingHorizontal: space.xs },
  level: { color: '#FFFFFF', fontWeight: '700' },
});
