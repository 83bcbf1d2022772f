import { Redirect } from 'expo-router';
import { useUser } from '@/sync/session';
import { homeFor } from '@/shell/home';

export default function Home() {
  return <Redirect href={homeFor(useUser())} />;
}
