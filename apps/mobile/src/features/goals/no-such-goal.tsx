import Flag from 'lucide-react-native/icons/flag';
import { EmptyState } from '@/ui/empty-state';

export const NoSuchGoal = () => (
  <EmptyState icon={Flag} title="No such goal" message="It was deleted, or could not be saved." />
);
