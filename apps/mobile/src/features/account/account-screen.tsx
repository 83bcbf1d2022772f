import { endSession } from '@/data/account';
import { usePlan } from '@/data/plan';
import { useUser } from '@/data/session';
import { SignedInOnly } from '@/shell/gates';
import { Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

export function AccountScreen() {
  const user = useUser();
  const plan = usePlan().data;
  return (
    <Screen title="Account" back="/" narrow>
      <SignedInOnly reason="An account keeps your swimmers, standards and goals on every device.">
        {user && (
          <>
            <Card flush>
              <ListRow first title={user.email} subtitle={plan === 'premium' ? 'Premium' : 'Free plan'} />
            </Card>
            <Button kind="secondary" label="Sign out" onPress={() => endSession(user.id)} />
          </>
        )}
      </SignedInOnly>
    </Screen>
  );
}
