import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { ImxCalculator } from './points/imx-calculator';
import { FinaCalculator } from './points/fina-calculator';
import { PowerCalculator } from './points/power-calculator';
import { RelayBuilder } from './relay-builder';
import { NotFoundScreen } from '@/shell/not-found-screen';
import { Screen } from '@/shell/screen';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { useIsWide } from '@/ui/theme';
import { Converter } from './converter';
import { TOOLS, type ToolId } from './tools';

const BODIES: Record<ToolId, ComponentType> = {
  converter: Converter,
  'power-points': PowerCalculator,
  'fina-points': FinaCalculator,
  imx: ImxCalculator,
  relays: RelayBuilder,
};

function OtherTools({ openId }: { openId: ToolId }) {
  return (
    <Card flush style={styles.list}>
      {TOOLS.map(({ id, title, about, icon }, index) => (
        <ListRow
          key={id}
          first={index === 0}
          title={title}
          subtitle={about}
          icon={icon}
          highlighted={id === openId}
          onPress={() => router.setParams({ tool: id })}
        />
      ))}
    </Card>
  );
}

export function ToolScreen() {
  const params = useLocalSearchParams<{ tool: string }>();
  const isWide = useIsWide();
  const tool = TOOLS.find(({ id }) => id === params.tool);
  if (!tool) return <NotFoundScreen />;
  const Body = BODIES[tool.id];
  return (
    <Screen title={tool.title} back="/tools">
      <Row gap="xl" style={styles.panes}>
        {isWide && tool.id !== 'relays' && <OtherTools openId={tool.id} />}
        <Column grow>
          <Body />
        </Column>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ panes: { alignItems: 'flex-start' }, list: { width: 320 } });
