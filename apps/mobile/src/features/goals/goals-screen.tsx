import { Screen } from '@/shell/screen';

export function GoalsScreen() {
  return <Screen title="Goals">{null}</Screen>;
}
