import { Screen } from '@/shell/screen';

export function StandardsScreen() {
  return <Screen title="Standards">{null}</Screen>;
}
