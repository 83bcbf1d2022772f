import { useAtomValue } from 'jotai';
import { lazy, Suspense, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/platform/elements';
import { watchDrops } from '@/platform/pick-file';
import { openFiles, openingAtom } from '@/resources/opening';
import { askToSignIn } from '@/shell/gates';
import { useUser } from '@/sync/session';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { toast } from '@/ui/toast';

const OpeningSheet = lazy(() => import('./opening-sheet'));

function DropTarget() {
  const styles = useStyles();
  const [isOver, setOver] = useState(false);
  useEffect(() => watchDrops(setOver, openFiles), []);
  if (!isOver) return null;
  return (
    <Box style={[StyleSheet.absoluteFill, styles.target]}>
      <Text variant="title" tone="accent" center>
        Drop to open
      </Text>
    </Box>
  );
}

/** Takes a file over whichever screen is showing. One that arrives before sign-in waits for it. */
export function FileOpener() {
  const opening = useAtomValue(openingAtom);
  const isSignedIn = Boolean(useUser());
  useEffect(() => {
    if (!opening || isSignedIn) return;
    toast('Sign in, and the file will open.');
    askToSignIn();
  }, [opening, isSignedIn]);
  return (
    <>
      <DropTarget />
      <Suspense>{opening && isSignedIn && <OpeningSheet key={opening.key} opening={opening} />}</Suspense>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    justifyContent: 'center',
    margin: space.md,
    borderRadius: radius.lg,
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
    pointerEvents: 'none',
  },
}));
