import { router } from 'expo-router';
import { Screen } from '@/shell/screen';
import { Card } from '@/ui/card';
import { Grid } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { TOOLS } from './tools';

export function ToolsScreen() {
  return (
    <Screen title="Tools" subtitle="No account or signal needed">
      <Grid>
        {TOOLS.map(({ id, title, about, icon }) => (
          <Card key={id} flush>
            <ListRow
              first
              title={title}
              subtitle={about}
              icon={icon}
              onPress={() => router.push(`/tools/${id}`)}
            />
          </Card>
        ))}
      </Grid>
    </Screen>
  );
}
