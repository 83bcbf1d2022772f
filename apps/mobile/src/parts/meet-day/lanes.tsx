import { StyleSheet } from 'react-native';
import { Box } from '@/platform/elements';

const ROPES = [1, 2, 3, 4, 5];

/** Lane ropes behind the words of an accent card. */
export const Lanes = () => (
  <Box aria-hidden style={styles.pool}>
    {ROPES.map((rope) => (
      <Box key={rope} style={styles.rope} />
    ))}
  </Box>
);

const styles = StyleSheet.create({
  pool: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    pointerEvents: 'none',
  },
  rope: { width: 3, backgroundColor: '#FFFFFF', opacity: 0.07 },
});
