import Svg, { Circle, Ellipse, G, Line, Path, Rect } from 'react-native-svg';
import { Box } from '@/platform/elements';
import { radius, useColors, useIsDark } from '@/ui/theme';

const WIDTH = 334;
const LANE = 52;
const HEIGHT = 2 * LANE;
const WALL = WIDTH - 9;
// Leaves room for the whole body of a swimmer who has only just turned.
const START = 62;

const WATER = {
  light: { water: '#BFE6F8', floor: '#8CC5E3', foam: '#FFFFFF', wall: '#33455C', holder: '#9A4A08' },
  dark: { water: '#0F3B57', floor: '#0A2B42', foam: '#7FB6D3', wall: '#9FB0C5', holder: '#FCD34D' },
};

export const usePoolColors = () => WATER[useIsDark() ? 'dark' : 'light'];

/** Seen from above, with the leading hand at `x`. */
function Swimmer({ x, y, color }: { x: number; y: number; color: string }) {
  const { foam, water } = usePoolColors();
  return (
    <G transform={`translate(${x} ${y})`} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d="M-52 -8 q-5 8 0 16 M-58 -12 q-6 12 0 24 M-12 6 q-5 9 -16 12" stroke={foam} strokeWidth={1.8} />
      <Path d="M-20 -4.5 L-2 -4 M-21 4.5 L-27 11.5 L-36 9.5" stroke={color} strokeWidth={3.6} />
      <Path d="M-33 -1.8 L-50 -3.6 M-33 1.8 L-49 3.4" stroke={color} strokeWidth={4} />
      <Ellipse cx={-27} cy={0} rx={10} ry={6} fill={color} />
      <Circle cx={-14} cy={1.5} r={4.6} fill={color} stroke={water} strokeWidth={1} />
    </G>
  );
}

function Rope({ y }: { y: number }) {
  const beads = { y1: y, y2: y, strokeWidth: 4, strokeDasharray: '5 2' };
  return (
    <>
      <Line x1={0} x2={WALL - 49} stroke={usePoolColors().foam} {...beads} />
      <Line x1={WALL - 49} x2={WALL} stroke="#E5484D" {...beads} />
    </>
  );
}

/** The end of a race with its lengths laid end to end: the holder on the wall, a swimmer in the next lane. */
export function PoolDrawing({ lengthsBehind, label }: { lengthsBehind: number; label: string }) {
  const { water, floor, wall, holder } = usePoolColors();
  const { accent } = useColors();
  const lengths = Math.max(1, Math.ceil(lengthsBehind));
  const xAt = (lengthsToGo: number) => WALL - ((WALL - START) * lengthsToGo) / lengths;
  const turns = Array.from({ length: lengths }, (_, turn) => xAt(turn + 1));
  const x = xAt(lengthsBehind);
  const y = 1.5 * LANE;
  return (
    <Box
      role="img"
      aria-label={label}
      style={{ aspectRatio: WIDTH / HEIGHT, borderRadius: radius.sm, overflow: 'hidden' }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect width={WIDTH} height={HEIGHT} fill={water} />
        {[LANE / 2, y].map((middle) => (
          <Path key={middle} d={`M0 ${middle} H${WALL - 20} m0 -10 v20`} stroke={floor} strokeWidth={5} />
        ))}
        {turns.map((turn) => (
          <Path key={turn} d={`M${turn} 0 V${HEIGHT}`} stroke={wall} strokeDasharray="2 4" opacity={0.6} />
        ))}
        {[2, LANE, HEIGHT - 2].map((rope) => (
          <Rope key={rope} y={rope} />
        ))}
        <Rect x={WALL} width={WIDTH - WALL} height={HEIGHT} fill={wall} />
        <Path d={`M${x} ${y + 10} v8 m0 -4 H${WALL}`} stroke={accent} strokeWidth={1.5} fill="none" />
        <Swimmer x={WALL} y={LANE / 2} color={holder} />
        <Swimmer x={x} y={y} color={accent} />
      </Svg>
    </Box>
  );
}
