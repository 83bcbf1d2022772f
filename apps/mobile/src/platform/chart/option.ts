import { formatDate } from '@swimtrack/core/calendar';
import { formatTime } from '@swimtrack/core/time';
import type { LineSeriesOption } from 'echarts/charts';
import type { GridComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';
import { FONT_FAMILY, type Colors } from '@/ui/theme';
import type { ChartData, ChartLine, ChartMark } from './chart-data';
import { marginOf, scaleOf, timeTicks } from './scale';

export type ChartOption = ComposeOption<LineSeriesOption | GridComponentOption>;
type Scale = ReturnType<typeof scaleOf>;

// ECharts would take the line height from the width of a Chinese character, which a device may have no font for.
const TEXT = { fontFamily: FONT_FAMILY, fontSize: 11, lineHeight: 13 };
/** Past this many, full-size dots run into each other on a phone. */
const CROWDED_POINTS = 24;

const isInView = (timeCs: number | null, { min, max }: Scale['y']) =>
  timeCs !== null && timeCs >= min && timeCs <= max;

/** An earlier step is named where it spans at least this share of the chart's width. */
const NAMED_STEP_SHARE = 0.1;

/** One series a step: the last is named in the margin, with its time, and earlier ones where they start. */
function levelSeries(
  { label, color, steps }: ChartLine,
  { x, y }: Scale,
  colors: Colors,
): LineSeriesOption[] {
  const name = label.replace(/[{|}]/g, '');
  return steps.flatMap(({ date, timeCs }, at) => {
    if (timeCs === null || !isInView(timeCs, y)) return [];
    const next = steps[at + 1];
    const from = at === 0 ? x.min : Date.parse(date);
    const to = next ? Date.parse(next.date) : x.max;
    const isNamedAtStart = next !== undefined && to - from >= (x.max - x.min) * NAMED_STEP_SHARE;
    return {
      type: 'line',
      z: 1,
      symbol: 'circle',
      symbolSize: 0,
      showAllSymbol: true,
      lineStyle: { color, width: 1, type: [3, 3] },
      data: [
        {
          value: [from, timeCs],
          label: { ...TEXT, show: isNamedAtStart, color, position: [0, -15], formatter: () => name },
        },
        [to, timeCs],
      ],
      labelLayout: next ? undefined : { moveOverlap: 'shiftY' },
      endLabel: {
        show: !next,
        distance: 6,
        formatter: () => `{level|${name}}\n{time|${formatTime(timeCs)}}`,
        rich: { level: { ...TEXT, color, fontWeight: 'bold' }, time: { ...TEXT, color: colors.muted } },
      },
    };
  });
}

function markSeries({ date, label }: ChartMark, { y }: Scale, colors: Colors): LineSeriesOption {
  const day = Date.parse(date);
  const text = { ...TEXT, show: true, color: colors.muted, distance: 2, formatter: () => label };
  return {
    type: 'line',
    z: 0,
    symbol: 'circle',
    symbolSize: 0,
    showAllSymbol: true,
    lineStyle: { color: colors.border, width: 1.5 },
    labelLayout: { hideOverlap: true },
    data: [{ value: [day, y.min], label: { ...text, position: 'top' } }, [day, y.max]],
  };
}

function pointSeries({ points, stepped, selected }: ChartData, { lastDay }: Scale, colors: Colors) {
  const size = points.length > CROWDED_POINTS ? 6 : 9;
  const places = points.map(({ date, timeCs }) => [Date.parse(date), timeCs]);
  const stillStands = stepped ? [{ value: [lastDay, points.at(-1)?.timeCs], symbol: 'none' }] : [];
  const dots = points.map(({ hollow }, at) => ({
    value: places[at],
    itemStyle: {
      color: hollow ? colors.surface : colors.accent,
      borderColor: colors.accent,
      borderWidth: 1.5,
    },
  }));
  const line: LineSeriesOption = {
    type: 'line',
    step: stepped ? 'end' : false,
    symbol: 'circle',
    symbolSize: size,
    showAllSymbol: true,
    lineStyle: { color: colors.accent, width: 2 },
    data: [...dots, ...stillStands],
  };
  const halo: LineSeriesOption = {
    type: 'line',
    z: 1,
    symbol: 'circle',
    symbolSize: 24,
    itemStyle: { color: colors.accent, opacity: 0.3 },
    data: places.filter((_, at) => at === selected),
  };
  return [halo, line];
}

export function chartOption(data: ChartData, colors: Colors): ChartOption {
  const { lines = [], marks = [] } = data;
  const scale = scaleOf(data);
  const { firstDay, lastDay } = scale;
  const isoDate = (day: number) => new Date(day).toISOString().slice(0, 10);
  const isWithinMonth = isoDate(firstDay).slice(0, 7) === isoDate(lastDay).slice(0, 7);
  // A date known only by its year must not be labelled January.
  const dateLength = Math.min(isWithinMonth ? 10 : 7, ...data.points.map(({ date }) => date.length));
  const bare = {
    axisLine: { show: true, onZero: false, lineStyle: { color: colors.border } },
    axisTick: { show: false },
  };
  const hasLevels = lines.some(({ steps }) => isInView(steps.at(-1)?.timeCs ?? null, scale.y));
  const dayLabel = (day: number) => formatDate(isoDate(day).slice(0, dateLength));
  const middleDay = (firstDay + lastDay) / 2;
  const hasMiddle = ![firstDay, lastDay].map(dayLabel).includes(dayLabel(middleDay));
  const ticks = timeTicks(scale.y);
  const hasTenths = ticks.some((timeCs) => timeCs % 100 !== 0);
  return {
    animation: false,
    grid: { ...marginOf(data), outerBoundsMode: 'none' },
    xAxis: {
      ...bare,
      ...scale.x,
      type: 'value',
      splitLine: { show: false },
      axisLabel: {
        ...TEXT,
        color: colors.muted,
        customValues: hasMiddle ? [firstDay, middleDay, lastDay] : [firstDay, lastDay],
        showMinLabel: true,
        showMaxLabel: true,
        alignMinLabel: 'left',
        alignMaxLabel: firstDay === lastDay ? 'center' : 'right',
        formatter: dayLabel,
      },
    },
    yAxis: {
      ...bare,
      ...scale.y,
      type: 'value',
      inverse: true,
      axisTick: { show: false, customValues: ticks },
      // Beside the dashed levels, more lines would be a thicket.
      splitLine: { show: !hasLevels, lineStyle: { color: colors.border } },
      axisLabel: {
        ...TEXT,
        color: colors.muted,
        margin: 4,
        customValues: ticks,
        showMinLabel: true,
        showMaxLabel: true,
        formatter: (timeCs: number) =>
          formatTime(timeCs).slice(0, hasTenths ? -1 : -3) + (timeCs < 6000 ? ' s' : ''),
      },
    },
    series: [
      ...marks.map((mark) => markSeries(mark, scale, colors)),
      ...lines.flatMap((line) => levelSeries(line, scale, colors)),
      ...pointSeries(data, scale, colors),
    ],
  };
}
