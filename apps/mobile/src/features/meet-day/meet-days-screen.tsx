import { compareDates } from '@swimtrack/core/calendar';
import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { OpenFileButton } from '@/parts/files/open-file-button';
import { meetDayLink } from '@/parts/meet-day/links';
import { meetDates } from '@/parts/meet-day/wording';
import { useMeetDays } from '@/resources/meet-days';
import { SignedInOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { useToday } from '@/sync/today';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { joinFacts } from '@/ui/wording';
import { MeetSheet } from './meet-sheet';
import { SIGN_IN_REASON } from './with-program';

export function MeetDaysScreen() {
  const today = useToday();
  const meets = useMeetDays();
  const [isAdding, setAdding] = useState(false);
  const starts = (
    <>
      <OpenFileButton label="Open a heat sheet" />
      <Button kind="secondary" label="Start one by hand" onPress={() => setAdding(true)} />
    </>
  );
  return (
    <Screen title="Meet days" back="/swimmers" narrow>
      <SignedInOnly reason={SIGN_IN_REASON}>
        <Loaded from={meets}>
          {(all) =>
            all.length === 0 ? (
              <EmptyState
                icon={Timer}
                title="Heats, lanes and what each time means"
                message="Open the heat sheet or psych sheet before you leave. At the pool it all works with no signal."
              >
                {starts}
              </EmptyState>
            ) : (
              <>
                {starts}
                <Card flush>
                  {[...all]
                    .sort((a, b) => compareDates(b.firstDay, a.firstDay))
                    .map((meet, index) => (
                      <ListRow
                        key={meet.id}
                        first={index === 0}
                        title={meet.name}
                        subtitle={joinFacts(meetDates(meet, today), meet.course)}
                        onPress={() => router.push(meetDayLink(meet.id))}
                      />
                    ))}
                </Card>
              </>
            )
          }
        </Loaded>
      </SignedInOnly>
      {isAdding && <MeetSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
