import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { ImxCalculator } from '@/features/imx/imx-calculator';
import { FinaCalculator } from '@/features/points/fina-calculator';
import { PowerCalculator } from '@/features/points/power-calculator';
import { RelayBuilder } from '@/features/relays/relay-builder';
import { NotFoundScreen } from '@/shell/not-found-screen';
import { Screen } from '@/shell/screen';
import { Converter } from './converter';
import { TOOLS, type ToolId } from './tools';

const BODIES: Record<ToolId, ComponentType> = {
  converter: Converter,
  'power-points': PowerCalculator,
  'fina-points': FinaCalculator,
  imx: ImxCalculator,
  relays: RelayBuilder,
};

/** The tools share a route, so on the web their common parts stay out of the first download. */
export function ToolScreen() {
  const params = useLocalSearchParams<{ tool: string }>();
  const tool = TOOLS.find(({ id }) => id === params.tool);
  if (!tool) return <NotFoundScreen />;
  const Body = BODIES[tool.id];
  return (
    <Screen title={tool.title} back="/tools" narrow={tool.id !== 'relays'}>
      <Body />
    </Screen>
  );
}
