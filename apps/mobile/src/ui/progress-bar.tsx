import { Box } from '@/platform/elements';
import { radius, themedStyles, useColors } from './theme';

interface ProgressBarProps {
  label: string;
  percent: number;
  tone?: 'accent' | 'success' | 'muted';
}

export function ProgressBar({ label, percent, tone = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      // A phone takes whole numbers only.
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <Box style={[styles.fill, { width: `${percent}%`, backgroundColor: useColors()[tone] }]} />
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 10, borderRadius: radius.pill, backgroundColor: colors.sunken },
  fill: { height: 10, borderRadius: radius.pill },
}));
