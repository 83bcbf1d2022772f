import { init, type EChartsType } from 'echarts/core';
// Each registers itself. `echarts/charts` would bring every kind of chart along.
import 'echarts/lib/chart/line';
import 'echarts/lib/component/gridSimple';
import { useEffect, useRef, type RefObject } from 'react';
import { useColors } from '@/ui/theme';
import type { ChartData, Size } from './chart-data';
import { chartOption } from './option';

export interface CanvasProps extends Size {
  data: ChartData;
}

/** Draws into whatever the platform's SVG renderer takes as its element. */
export function useEcharts(element: RefObject<HTMLDivElement | null>, { data, width, height }: CanvasProps) {
  const colors = useColors();
  const chart = useRef<EChartsType>(null);

  useEffect(() => {
    const instance = init(element.current, null, { renderer: 'svg', width, height });
    chart.current = instance;
    return () => instance.dispose();
  }, [element, width, height]);

  useEffect(() => {
    chart.current?.setOption(chartOption(data, colors), { notMerge: true });
  }, [data, colors, width, height]);
}
