import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import type { Swimmer } from '@swimtrack/api/swimmers';
import { router } from 'expo-router';
import { lazy, Suspense } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSavedSwimmers, useSelectedSwimmer, selectSwimmer } from '@/resources/swimmers';
import { useFirstRun } from '../first-run/use-first-run';
import { NewsBanner } from '../news/news-banner';
import { MEET_DAYS_LINK } from '@/parts/meet-day/links';
import { MeetsAtHand } from '@/parts/meet-day/meets-at-hand';
import { profileLink } from '@/parts/swimmers/links';
import { SearchFields, useSearch } from '@/parts/swimmers/search';
import { SignedInOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { SavedList } from './saved-list';
import { SearchResults } from './search-results';

// The list is in the web's first download, and a phone never shows a profile beside it.
const ProfilePane = lazy(() => import('../profile/profile-pane'));

/** Room for the side navigation, the list, and a profile's two columns of cards. */
const TWO_PANE_WIDTH = 1180;

const openProfile = ({ id }: Swimmer) => router.push(profileLink(id));
const showBeside = ({ id }: Swimmer) => selectSwimmer(id);

/** Apart from the list, since following the focus renders it again at each navigation. */
function FirstRun({ hasSwimmers }: { hasSwimmers: boolean }) {
  useFirstRun(hasSwimmers);
  return null;
}

function Swimmers({ saved }: { saved: SavedSwimmer[] }) {
  const search = useSearch();
  const selected = useSelectedSwimmer();
  const beside = useWindowDimensions().width >= TWO_PANE_WIDTH ? selected : undefined;

  const openSaved = beside ? showBeside : openProfile;

  function openFound(swimmer: Swimmer) {
    if (!saved.some(({ id }) => id === swimmer.id)) return openProfile(swimmer);
    search.clear();
    openSaved(swimmer);
  }

  return (
    <Row gap="xl" grow style={styles.panes}>
      <FirstRun hasSwimmers={saved.length > 0} />
      <Column grow={!beside} style={beside && styles.master}>
        <SearchFields search={search} />
        {!search.isActive && <MeetsAtHand />}
        {!search.isActive && <NewsBanner />}
        {search.isActive ? (
          <SearchResults search={search} onOpen={openFound} />
        ) : (
          <SavedList saved={saved} selectedId={beside?.id} onOpen={openSaved} />
        )}
      </Column>
      {beside && (
        <Column grow>
          <Suspense>
            <ProfilePane swimmer={beside} />
          </Suspense>
        </Column>
      )}
    </Row>
  );
}

export function SwimmersScreen() {
  const saved = useSavedSwimmers();
  return (
    <Screen
      title="Swimmers"
      choosesSpace
      subtitle={saved.data?.length ? `${saved.data.length} saved` : null}
      actions={
        saved.data && <Button kind="quiet" label="Meet days" onPress={() => router.push(MEET_DAYS_LINK)} />
      }
      scroll={false}
    >
      <SignedInOnly reason="Save your swimmers to see which cuts they have and what is next.">
        <Loaded from={saved}>{(swimmers) => <Swimmers saved={swimmers} />}</Loaded>
      </SignedInOnly>
    </Screen>
  );
}

const styles = StyleSheet.create({ panes: { alignItems: 'stretch' }, master: { width: 344 } });
