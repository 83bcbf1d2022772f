import { Redirect } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import { createContext } from 'react';
import { serverAddress } from '@/platform/server-address';
import { TabNavigator } from '@/platform/tab-navigator';
import { useFreshTabs } from './fresh-tabs';

const TABS = [
  { name: 'standards', title: 'Standards', Icon: ListChecks },
  { name: 'swimmers', title: 'Swimmers', Icon: UserRound },
  { name: 'records', title: 'Records', Icon: Trophy },
  { name: 'goals', title: 'Goals', Icon: Flag },
  { name: 'tools', title: 'Tools', Icon: Calculator },
];

export const IsInTab = createContext(false);

export function AppTabs() {
  useFreshTabs();
  if (!serverAddress()) return <Redirect href="/server" />;
  return (
    <IsInTab value>
      <TabNavigator tabs={TABS} />
    </IsInTab>
  );
}
