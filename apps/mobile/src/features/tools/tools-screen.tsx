import { Screen } from '@/shell/screen';

export function ToolsScreen() {
  return <Screen title="Tools">{null}</Screen>;
}
