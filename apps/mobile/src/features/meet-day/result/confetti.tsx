import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, StyleSheet } from 'react-native';
import { Box } from '@/platform/elements';

const COLORS = ['#FBBF24', '#4ADE80', '#C084FC', '#38BDF8'];
const FALL_MS = 1400;

/** Spread by the golden ratio, which looks like chance and is the same at each render. */
const scatter = (step: number) => (step * 0.618034) % 1;

/** They come to rest at the two sides, clear of the time. */
const PIECES = Array.from({ length: 22 }, (_, index) => ({
  side: index % 2 === 0 ? 'left' : 'right',
  across: Math.round(scatter(index * index + 1) * 44),
  down: Math.round(scatter(index + 3) * 150),
  turn: Math.round(scatter(index * 7) * 180),
  color: COLORS[(index >> 1) % COLORS.length],
}));

/** Bursts from the middle of its parent. With reduced motion it is simply there. */
export function Confetti() {
  const [fallen] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const fall = Animated.timing(fallen, {
      toValue: 1,
      duration: FALL_MS,
      easing: Easing.out(Easing.poly(4)),
      useNativeDriver: Platform.OS !== 'web',
    });
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      isReduced ? fallen.setValue(1) : fall.start(),
    );
    return () => fall.stop();
  }, [fallen]);

  const between = (outputRange: number[]) => fallen.interpolate({ inputRange: [0, 1], outputRange });
  return (
    <Box aria-hidden testID="confetti" style={styles.field}>
      {PIECES.map(({ side, across, down, turn, color }, index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            {
              [side]: across,
              top: down,
              backgroundColor: color,
              opacity: fallen,
              transform: [
                { translateX: between([(side === 'left' ? 1 : -1) * (170 - across), 0]) },
                { translateY: between([70 - down, 0]) },
                {
                  rotate: fallen.interpolate({
                    inputRange: [0, 1],
                    outputRange: [`${turn - 540}deg`, `${turn}deg`],
                  }),
                },
              ],
            },
          ]}
        />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  field: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  piece: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
