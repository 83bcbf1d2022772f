import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

export const WhatIsShared = () => (
  <Card flush>
    <ListRow
      first
      icon={Eye}
      title="Everyone sees"
      subtitle="The saved swimmers with their birthdays, times and goals, the cuts, meets, meet days and entries, and each other’s email"
    />
    <ListRow
      icon={Pencil}
      title="Everyone can change"
      subtitle="They can add, edit and delete any of it, just as you can"
    />
    <ListRow
      icon={Lock}
      title="Never shared"
      subtitle="Passwords, purchases, and the birth dates of a team that a coach was granted"
    />
  </Card>
);
