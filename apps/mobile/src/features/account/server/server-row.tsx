import { router } from 'expo-router';
import Server from 'lucide-react-native/icons/server';
import { restartOnServer, serverAddress } from '@/platform/server-address';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

export function ServerRow() {
  if (!restartOnServer) return null;
  return (
    <Card flush>
      <ListRow
        first
        icon={Server}
        title="Server"
        subtitle={serverAddress() ?? 'None chosen'}
        onPress={() => router.push('/server')}
      />
    </Card>
  );
}
