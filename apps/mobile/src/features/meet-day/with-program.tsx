import { router, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { MEET_DAYS_LINK } from '@/parts/meet-day/links';
import { useProgram, type Program } from '@/resources/meet-program';
import { SignedInOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

export const SIGN_IN_REASON = 'A meet day is kept with your account, so that the family sees the same one.';

/** Gives a screen the meet day of its link, and stands in for it until then. */
export function WithProgram({ children }: { children: (program: Program) => ReactNode }) {
  const program = useProgram(useLocalSearchParams<{ meetDayId?: string }>().meetDayId);
  if (program.data) return children(program.data);
  return (
    <Screen title="Meet day" back="/swimmers">
      <SignedInOnly reason={SIGN_IN_REASON}>
        <Loaded from={program}>
          {() => (
            <EmptyState icon={CalendarX} title="No such meet day" message="It may have been deleted.">
              <Button
                kind="secondary"
                label="See all meet days"
                onPress={() => router.replace(MEET_DAYS_LINK)}
              />
            </EmptyState>
          )}
        </Loaded>
      </SignedInOnly>
    </Screen>
  );
}
