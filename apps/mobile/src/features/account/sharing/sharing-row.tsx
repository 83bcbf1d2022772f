import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useMembers, useSpaces } from '@/resources/sharing';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

export function SharingRow() {
  const { current } = useSpaces();
  const members = (useMembers().data ?? []).map(({ email }) => email).join(', ');
  const isMember = current && !current.isOwner;
  return (
    <Card flush>
      <ListRow
        first
        icon={Users}
        title={isMember ? 'Shared with you' : 'Share with family or coaches'}
        subtitle={
          isMember
            ? `By ${current.name}`
            : members
              ? `With ${members}`
              : 'The same swimmers, on their own account'
        }
        onPress={() => router.push('/sharing')}
      />
    </Card>
  );
}
