import { router, type Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleUser from 'lucide-react-native/icons/circle-user';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/platform/elements';
import { PageTitle } from '@/platform/page-title';
import { serverAddress } from '@/platform/server-address';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, themedStyles, useIsWide } from '@/ui/theme';
import { Banners, DemoStrip } from './banners';
import { Scroller } from './scroller';
import { SpaceSwitcher } from './space-switcher';
import { IsInTab } from './tabs';

interface ScreenProps {
  title: string;
  subtitle?: ReactNode;
  /** Where Back leads when the screen was opened by a link. A tab's first screen has Account instead. */
  back?: Href;
  actions?: ReactNode;
  /** False when the screen holds a list that scrolls itself. */
  scroll?: boolean;
  /** Keeps a form or prose to a readable width on a laptop. */
  narrow?: boolean;
  /** Lets a grid use all of a wide window. */
  fullWidth?: boolean;
  /** Offers a choice of whose swimmers to show. */
  choosesSpace?: boolean;
  children: ReactNode;
}

export const goBack = (fallback: Href): void =>
  router.canGoBack() ? router.back() : router.replace(fallback);

/** The safe area, less the edge that the tab bar already keeps clear. */
function useUncoveredInsets() {
  const insets = useSafeAreaInsets();
  const edge = useIsWide() ? 'left' : 'bottom';
  return use(IsInTab) ? { ...insets, [edge]: 0 } : insets;
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  scroll = true,
  narrow,
  fullWidth,
  choosesSpace,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { top, left, right, bottom } = useUncoveredInsets();
  const page = [styles.page, narrow && styles.narrow, fullWidth && styles.fullWidth];
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      // On iOS the scroll view makes room itself, and brings the field into view.
      enabled={!(scroll && Platform.OS === 'ios')}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <PageTitle title={title} />
      <DemoStrip />
      <Box style={[page, styles.header]}>
        <Row gap="none" style={[styles.titleRow, back ? styles.withBack : null]}>
          {back && <IconButton icon={ChevronLeft} label="Back" tone="accent" onPress={() => goBack(back)} />}
          <Column gap="none" grow>
            <Text
              variant={title.length > 18 ? 'figure' : 'title'}
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" tone="muted">
                {subtitle}
              </Text>
            ) : null}
          </Column>
          {actions}
          {!back && serverAddress() !== null && (
            <IconButton icon={CircleUser} label="Account" onPress={() => router.push('/account')} />
          )}
        </Row>
        {choosesSpace && <SpaceSwitcher />}
        <Banners />
      </Box>
      {scroll ? (
        <Scroller
          automaticallyAdjustKeyboardInsets
          contentContainerStyle={[page, { paddingBottom: space.xl + bottom }]}
        >
          {children}
        </Scroller>
      ) : (
        <Box style={[page, styles.fill, { paddingBottom: bottom }]}>{children}</Box>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  page: { width: '100%', maxWidth: 1080, alignSelf: 'center', paddingHorizontal: 14, gap: space.md },
  fullWidth: { maxWidth: '100%' },
  narrow: { maxWidth: 600 },
  fill: { flex: 1 },
  header: { paddingTop: space.lg, paddingBottom: space.md, gap: space.sm },
  titleRow: { marginRight: -space.sm, minHeight: 52 },
  withBack: { marginLeft: -14 },
}));
