import { Redirect } from 'expo-router';
import { useUser } from '@/data/session';

export default function Home() {
  return <Redirect href={useUser() ? '/swimmers' : '/standards'} />;
}
