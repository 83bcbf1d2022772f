import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Unreachable } from '@/sync/client';
import type { Loadable } from '@/sync/loadable';
import { Box } from '@/platform/elements';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { radius, useColors } from '@/ui/theme';

function Skeleton() {
  const backgroundColor = useColors().sunken;
  return (
    <Column role="progressbar" aria-label="Loading">
      {[0.7, 0.45, 0.2].map((opacity) => (
        <Box key={opacity} style={{ height: 96, borderRadius: radius.lg, backgroundColor, opacity }} />
      ))}
    </Column>
  );
}

/** Shows data once there is some, and until then the loading, offline or retry state. */
export function Loaded<Data>({
  from,
  children,
}: {
  from: Loadable<Data>;
  children: (data: Data) => ReactNode;
}) {
  if (from.data !== undefined) return children(from.data);
  if (!from.error) return <Skeleton />;
  const state =
    from.error instanceof Unreachable
      ? { icon: WifiOff, title: 'Needs a connection', message: 'This is not on your device yet.' }
      : { icon: CircleAlert, title: "Couldn't load this", message: from.error.message };
  return (
    <EmptyState {...state}>
      <Button kind="secondary" label="Try again" onPress={from.refetch} />
    </EmptyState>
  );
}
