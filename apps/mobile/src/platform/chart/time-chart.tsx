import { lazy, Suspense, useRef, useState } from 'react';
import { Pressable, StyleSheet, Text, View, type GestureResponderEvent } from 'react-native';
import { FONT_FAMILY, useColors } from '@/ui/theme';
import type { ChartData } from './chart-data';
import { nearestPoint } from './scale';

function Unavailable() {
  const style = { color: useColors().muted, fontFamily: FONT_FAMILY, margin: 'auto' } as const;
  return <Text style={style}>Reload with a connection to see the chart</Text>;
}

const Canvas = lazy(() => import('./canvas').catch(() => ({ default: Unavailable })));

interface TimeChartProps extends ChartData {
  /** What a screen reader says in its place. List the points nearby too. */
  label: string;
  height?: number;
  /** Called with the index of the point nearest to a tap. */
  onSelect?: (index: number) => void;
}

/** The chart library is downloaded when the first chart is shown. */
export function TimeChart({ label, height = 260, onSelect, ...data }: TimeChartProps) {
  const [width, setWidth] = useState(0);
  const tap = useRef({ x: 0, y: 0 });
  const noteTap = ({ nativeEvent }: GestureResponderEvent) =>
    (tap.current = { x: nativeEvent.locationX, y: nativeEvent.locationY });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      // A screen that is covered on the web measures zero.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <View style={StyleSheet.absoluteFill}>
        <Suspense>{width > 0 && <Canvas data={data} width={width} height={height} />}</Suspense>
      </View>
      {onSelect && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          // A browser's click has no position, and on a phone a quick tap's press comes before its release.
          onPressIn={noteTap}
          onPressOut={noteTap}
          onPress={() => onSelect(nearestPoint(data, { width, height }, tap.current))}
        />
      )}
    </View>
  );
}
