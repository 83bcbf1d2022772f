import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { allOf } from '@/sync/loadable';
import { usePublication } from '@/resources/standards';
import { blankMeetPlan, useTargetMeets } from '@/resources/target-meets';
import { SignedInOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { EmptyState } from '@/ui/empty-state';
import { MeetDetailsForm } from './meet-details-form';

export function MeetDetailsScreen() {
  const {
    publicationId = '',
    planId = publicationId,
    swimmerId,
  } = useLocalSearchParams<Partial<Record<'publicationId' | 'planId' | 'swimmerId', string>>>();
  const source = usePublication(publicationId);
  const meets = useTargetMeets();
  return (
    <Screen title="Meet details" subtitle={source.data?.name} back="/swimmers" narrow>
      <SignedInOnly reason="Meets to aim for are kept with your account.">
        <Loaded from={allOf({ publication: source, meets })}>
          {({ publication, meets: planned }) =>
            publication ? (
              <MeetDetailsForm
                meetPlan={
                  planned.find(({ id }) => id === planId)?.meetPlan ?? {
                    ...blankMeetPlan(publication.id),
                    id: planId,
                  }
                }
                publication={publication}
                swimmerId={swimmerId}
              />
            ) : (
              <EmptyState
                icon={SearchX}
                title="No such standard"
                message="Go back and choose another meet."
              />
            )
          }
        </Loaded>
      </SignedInOnly>
    </Screen>
  );
}
