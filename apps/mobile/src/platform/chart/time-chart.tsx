import { lazy, Suspense, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { ChartData } from './chart-data';
import { nearestPoint } from './scale';

const Canvas = lazy(() => import('./canvas'));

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
          onPressOut={({ nativeEvent }) =>
            (tap.current = { x: nativeEvent.locationX, y: nativeEvent.locationY })
          }
          onPress={() => onSelect(nearestPoint(data, { width, height }, tap.current))}
        />
      )}
    </View>
  );
}
