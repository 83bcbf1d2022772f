import { LineChart } from 'echarts/charts';
import { GridComponent } from 'echarts/components';
import { init, use as register, type EChartsType } from 'echarts/core';
import { LabelLayout } from 'echarts/features';
import { useEffect, useRef, type RefObject } from 'react';
import { useColors } from '@/ui/theme';
import type { ChartData, Size } from './chart-data';
import { chartOption } from './option';

register([LineChart, GridComponent, LabelLayout]);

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
