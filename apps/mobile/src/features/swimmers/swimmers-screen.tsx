import { Screen } from '@/shell/screen';

export function SwimmersScreen() {
  return <Screen title="Swimmers">{null}</Screen>;
}
