import { motivationalOn } from '@swimtrack/core/standards/editions';
import { sourceLine } from '@swimtrack/core/standards/names';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Table from 'lucide-react-native/icons/table';
import { withData } from '@/sync/loadable';
import { useCatalogue, usePublication } from '@/resources/standards';
import { useProfile, useSelectedSwimmer } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { addCutsLink } from '@/parts/meets/links';
import { SwimmerChip } from '@/parts/swimmers/swimmer-chip';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { space, useIsWide } from '@/ui/theme';
import { FirstSwimmerInvite } from './first-swimmer-invite';
import { SavedSetsChip, SaveStar } from './saved-sets';
import { choiceOf, nearestSet, useTableChoice } from './table-choice';
import { EditionFilters, SetFilters } from './table-filters';
import { TableView } from './table-view';

export function StandardsScreen() {
  const today = useToday();
  const isWide = useIsWide();
  const swimmer = useSelectedSwimmer();
  const profile = useProfile(swimmer?.id).data;
  const [choice, choose] = useTableChoice(profile, today);
  const catalogue = useCatalogue();
  const editions = (catalogue.data ?? []).filter(({ courses }) => courses.length > 0);
  const shown =
    editions.find(({ id }) => id === choice.publicationId) ?? motivationalOn(editions, today) ?? editions[0];
  const times = usePublication(shown?.id);
  const publication = times.data;
  const set = publication && nearestSet(publication, choice);
  const table = publication && set ? { publication, set } : undefined;
  const home = { lsc: swimmer?.lsc ?? null, zone: swimmer?.zone ?? null };

  return (
    <Screen
      title="Standards"
      scroll={!isWide}
      subtitle={shown && sourceLine(shown)}
      actions={
        <>
          <IconButton icon={Plus} label="Add your own cuts" onPress={() => router.push(addCutsLink())} />
          {table && <SaveStar {...table} />}
        </>
      }
    >
      <FirstSwimmerInvite />
      {shown && (
        <Row wrap style={{ columnGap: space.xs }}>
          <EditionFilters catalogue={editions} shown={shown} home={home} onChange={choose} />

          {table && <SetFilters {...table} age={choice.age} onChange={choose} />}
          <SavedSetsChip
            onOpen={(saved) => choose({ publicationId: saved.publicationId, ...choiceOf(saved, choice.age) })}
          />
          <SwimmerChip />
        </Row>
      )}
      {catalogue.data && !shown ? (
        <EmptyState
          icon={Table}
          title="No standards yet"
          message="Add your own, or ask whoever runs this server to import some."
        />
      ) : (
        <Loaded from={withData([times], table)}>
          {(loaded) => <TableView {...loaded} profile={profile} />}
        </Loaded>
      )}
    </Screen>
  );
}
