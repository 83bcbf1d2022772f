import { Screen } from '@/shell/screen';

export function RecordsScreen() {
  return <Screen title="Records">{null}</Screen>;
}
