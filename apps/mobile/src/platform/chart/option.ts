import { formatDate } from '@swimtrack/core/calendar';
import { formatTime } from '@swimtrack/core/time';
import type { LineSeriesOption } from 'echarts/charts';
import type { GridComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';
import { FONT_FAMILY, type Colors } from '@/ui/theme';
import type { ChartData, ChartLine } from './chart-data';
import { MARGIN, scaleOf } from './scale';

export type ChartOption = ComposeOption<LineSeriesOption | GridComponentOption>;
type Scale = ReturnType<typeof scaleOf>;

const TEXT = { fontFamily: FONT_FAMILY, fontSize: 11 };
/** Past this many, full-size dots run into each other on a phone. */
const CROWDED_POINTS = 24;

function levelSeries({ label, color, steps }: ChartLine, { x, y }: Scale, colors: Colors): LineSeriesOption {
  const endCs = steps.at(-1)?.timeCs ?? 0;
  const edges = [x.min, ...steps.slice(1).map(({ date }) => Date.parse(date)), x.max];
  return {
    type: 'line',
    symbol: 'none',
    z: 1,
    lineStyle: { color, width: 1, type: [3, 3] },
    data: steps.flatMap(({ timeCs }, at) => [edges[at], edges[at + 1]].map((edge) => [edge, timeCs ?? NaN])),
    labelLayout: { moveOverlap: 'shiftY' },
    endLabel: {
      show: endCs >= y.min && endCs <= y.max,
      distance: 6,
      formatter: () => `{level|${label.replace(/[{|}]/g, '')}}\n{time|${formatTime(endCs)}}`,
      rich: { level: { ...TEXT, color, fontWeight: 'bold' }, time: { ...TEXT, color: colors.muted } },
    },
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
  const { lines = [] } = data;
  const scale = scaleOf(data);
  const { firstDay, lastDay } = scale;
  const isoDate = (day: number) => new Date(day).toISOString().slice(0, 10);
  const isWithinMonth = isoDate(firstDay).slice(0, 7) === isoDate(lastDay).slice(0, 7);
  const bare = { axisLine: { show: false }, axisTick: { show: false } };
  const hasLevels = lines.length > 0;
  return {
    animation: false,
    grid: { ...MARGIN, outerBoundsMode: 'none' },
    xAxis: {
      ...bare,
      ...scale.x,
      type: 'value',
      splitLine: { show: false },
      axisLabel: {
        ...TEXT,
        color: colors.muted,
        customValues: [firstDay, lastDay],
        showMinLabel: true,
        showMaxLabel: true,
        alignMinLabel: 'left',
        alignMaxLabel: firstDay === lastDay ? 'center' : 'right',
        formatter: (day: number) => formatDate(isoDate(day).slice(0, isWithinMonth ? 10 : 7)),
      },
    },
    yAxis: {
      ...bare,
      ...scale.y,
      type: 'value',
      inverse: true,
      position: 'right',
      minInterval: 1,
      splitLine: {
        show: !hasLevels,
        showMinLine: false,
        showMaxLine: false,
        lineStyle: { color: colors.border },
      },
      axisLabel: {
        ...TEXT,
        show: !hasLevels,
        color: colors.muted,
        showMinLabel: false,
        showMaxLabel: false,
        formatter: (timeCs: number) => formatTime(Math.round(timeCs)),
      },
    },
    series: [...lines.map((line) => levelSeries(line, scale, colors)), ...pointSeries(data, scale, colors)],
  };
}
