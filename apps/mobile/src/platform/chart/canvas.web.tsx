import { use as register } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import { useRef } from 'react';
import { useEcharts, type CanvasProps } from './use-echarts';

register([SVGRenderer]);

export default function Canvas(props: CanvasProps) {
  const element = useRef<HTMLDivElement>(null);
  useEcharts(element, props);
  return <div ref={element} />;
}
