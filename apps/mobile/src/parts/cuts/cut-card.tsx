import type { Swimmer } from '@swimtrack/api/swimmers';
import { formatDate } from '@swimtrack/core/calendar';
import type { SwimNews } from '@swimtrack/core/news/news';
import { cutDoubts } from '@swimtrack/core/news/wording';
import { MOTIVATIONAL_LEVELS } from '@swimtrack/core/standards/levels';
import { tableName } from '@swimtrack/core/standards/names';
import { formatTime } from '@swimtrack/core/time';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Box } from '@/platform/elements';
import { Row } from '@/ui/layout';
import { useLevelColors } from './level-colors';
import { Text, type TextProps } from '@/ui/text';
import { LIGHT_COLORS, radius, space } from '@/ui/theme';
import { raceName } from '../race-name';
import { joinFacts } from '@/ui/wording';

const WIDTH = 288;
/** Long names wrap and make the picture taller, so the water runs on well past its usual foot. */
const HEIGHT = { least: 360, water: 720 };
const WHITE = LIGHT_COLORS.surface;

const waveAt = (y: number, shift: number) =>
  `M${-shift} ${y}q36 -14 72 0${'t72 0'.repeat(5)}V${HEIGHT.water}H${-shift}z`;

/** The picture is the same whatever the device's theme and text size. */
const Line = ({ style, ...props }: TextProps) => (
  <Text allowFontScaling={false} {...props} style={[{ color: WHITE }, style]} />
);

function Rungs({ level, color }: { level: string; color: string }) {
  const reached = MOTIVATIONAL_LEVELS.findIndex((each) => each === level);
  return (
    <Row gap="xs">
      {MOTIVATIONAL_LEVELS.map((each, index) => (
        <Box key={each} style={[styles.rung, index <= reached && styles.reached]}>
          <Line bold center style={[styles.rungLabel, index <= reached && { color }]}>
            {each}
          </Line>
        </Box>
      ))}
    </Row>
  );
}

export interface CutCardProps {
  swimmer: Swimmer;
  news: SwimNews;
}

export function CutCard({ swimmer, news: { swim, cuts, dropCs } }: CutCardProps) {
  const levelColors = useLevelColors();
  const cut = cuts.find(({ isMotivational }) => isMotivational) ?? cuts.at(-1);
  if (!cut) return null;
  const color = cut.isMotivational ? levelColors(cut.level).fill : LIGHT_COLORS.accent;
  const doubts = cutDoubts(cuts);
  const others = cuts.filter((each) => each !== cut).map(({ name }) => name);
  return (
    <Box testID="cut-card" style={[styles.card, { backgroundColor: color }]}>
      <Box style={StyleSheet.absoluteFill}>
        <Svg width={WIDTH} height={HEIGHT.water}>
          <Path d={waveAt(182, 40)} fill={LIGHT_COLORS.text} fillOpacity={0.18} />
          <Path d={waveAt(194, 0)} fill={LIGHT_COLORS.text} fillOpacity={0.45} />
        </Svg>
      </Box>
      <Box style={styles.top}>
        <Line variant="tiny" bold style={styles.kicker}>
          {joinFacts('New cut', tableName({ ...cut, sex: swimmer.sex })).toUpperCase()}
        </Line>
        <Line
          variant={cut.name.length > 30 ? 'heading' : 'title'}
          style={cut.name.length <= 4 && styles.level}
        >
          {cut.name}
        </Line>
        {cut.isMotivational ? <Rungs level={cut.level} color={color} /> : <Box />}
      </Box>
      <Box>
        <Line variant={swimmer.name.length > 20 ? 'heading' : 'figure'}>{swimmer.name}</Line>
        <Line variant="small">
          {joinFacts(raceName(swim), others.length > 0 && `also ${others.join(', ')}`)}
        </Line>
        <Row spread wrap>
          {/* A browser's picture cuts short any text that only just fits its box. */}
          <Line variant="hero" grow>
            {formatTime(swim.timeCs)}
          </Line>
          {dropCs !== null && (
            <Box style={styles.drop}>
              <Line variant="tiny" bold style={{ color }}>
                dropped {formatTime(dropCs)}
              </Line>
            </Box>
          )}
        </Row>
        {doubts ? (
          <Line variant="tiny" bold>
            {doubts}
          </Line>
        ) : null}
        <Line variant="tiny">{swim.meetName}</Line>
        <Line variant="tiny">{joinFacts(formatDate(swim.date), swimmer.teamName)}</Line>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  card: {
    width: WIDTH,
    minHeight: HEIGHT.least,
    gap: 48,
    padding: 20,
    justifyContent: 'space-between',
    overflow: 'hidden',
  },
  top: { minHeight: 136, gap: space.xs, justifyContent: 'space-between' },
  kicker: { letterSpacing: 1 },
  level: { fontSize: 76, lineHeight: 88, fontWeight: '800', letterSpacing: -2 },
  rung: { flex: 1, paddingVertical: 2, borderRadius: radius.sm, backgroundColor: '#00000033' },
  reached: { backgroundColor: WHITE },
  rungLabel: { fontSize: 10, lineHeight: 16 },
  drop: {
    marginVertical: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: WHITE,
  },
});
