import Svg, { Path, Rect } from 'react-native-svg';
import { toQR } from 'toqr';

/** The blank border that scanners need, in modules. */
const QUIET_ZONE = 4;
const SIZE = 220;

/** Black on white in both themes, since some cameras cannot read the reverse. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const modules = toQR(text);
  const side = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, at) =>
    isDark ? `M${(at % side) + QUIET_ZONE} ${Math.floor(at / side) + QUIET_ZONE}h1v1h-1z` : '',
  );
  const whole = side + 2 * QUIET_ZONE;
  return (
    <Svg
      role="img"
      aria-label={label}
      width={SIZE}
      height={SIZE}
      viewBox={`0 0 ${whole} ${whole}`}
      style={{ alignSelf: 'center' }}
    >
      <Rect width={whole} height={whole} rx={2} fill="#FFFFFF" />
      <Path d={squares.join('')} fill="#000000" />
    </Svg>
  );
}
