import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from './screen';

export function NotFoundScreen() {
  return (
    <Screen title="Not found" back="/">
      <EmptyState icon={Compass} title="This link leads nowhere" message="It may be mistyped or out of date.">
        <Button label="Go to the start" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
