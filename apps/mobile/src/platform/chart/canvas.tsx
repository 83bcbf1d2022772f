import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { use as register } from 'echarts/core';
import { useRef } from 'react';
import { useEcharts, type CanvasProps } from './use-echarts';

register([SVGRenderer]);

export default function Canvas(props: CanvasProps) {
  const element = useRef(null);
  useEcharts(element, props);
  return <SvgChart ref={element} handleGesture={false} />;
}
