import { AGE_GROUPS, ageGroupOf, bandName } from '@swimtrack/core/age-group';
import { assumedAge } from '@swimtrack/core/age';
import { heatSheetKey, nameWords, startsWords } from '@swimtrack/core/names';
import { countOf } from '@swimtrack/core/numbers';
import { router, useLocalSearchParams } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { OpenFileButton } from '@/parts/files/open-file-button';
import { newSwimmerLink } from '@/parts/swimmers/links';
import { TrainingGroupChip, useChosenGroup } from '@/parts/swimmers/training-group';
import { PremiumOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { useToday } from '@/sync/today';
import { Button, IconButton } from '@/ui/button';
import { Chip, plainChoices, SelectChip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { useClubSources, type ClubSources } from '../club/board-sources';
import { birthdayOf, type RosterSwimmer } from '../club/club-swimmers';
import { DetailsSheet } from './details-sheet';
import { RosterHeading, RosterRow } from './roster-row';
import { SelectionBar } from './selection-bar';

const ALL_AGES = 'All ages';
const NOBODY: ReadonlySet<string> = new Set();

const lacksDetails = (swimmer: RosterSwimmer) => !birthdayOf(swimmer) || !swimmer.memberId;

const inHeatSheetOrder = (swimmers: RosterSwimmer[]) =>
  swimmers
    .map((swimmer) => {
      const words = nameWords(swimmer.name);
      return { swimmer, words, order: heatSheetKey(words) };
    })
    .sort((a, b) => (a.order < b.order ? -1 : 1));

function WaysToAdd({ onChosen }: { onChosen?: () => void }) {
  const go = (href: Parameters<typeof router.navigate>[0]) => () => {
    onChosen?.();
    router.navigate(href);
  };
  return (
    <>
      <OpenFileButton label="Open results or a roster sheet" />
      <Button kind="secondary" label="Type in a swimmer" onPress={go(newSwimmerLink())} />
      <Button kind="quiet" label="Search this server for the team" onPress={go('/swimmers')} />
    </>
  );
}

const HOW_TO_ADD =
  'Results give your swimmers with their times. A roster sheet needs a name column, and may have sex, birthday, member id and group.';

function Roster({ sources }: { sources: ClubSources }) {
  const { swimmers } = sources;
  const today = useToday();
  const group = useChosenGroup();
  const [search, setSearch] = useState('');
  const [ages, setAges] = useState(ALL_AGES);
  const [onlyLacking, setOnlyLacking] = useState(false);
  const [ticked, setTicked] = useState(NOBODY);
  const [editedId, setEditedId] = useState(useLocalSearchParams<{ edit?: string }>().edit);
  const ordered = useMemo(() => inHeatSheetOrder(swimmers), [swimmers]);

  const typed = nameWords(search);
  function passesChips(swimmer: RosterSwimmer) {
    const age = assumedAge(swimmer.birth, today);
    const isOfAge = ages === ALL_AGES || (age !== null && bandName(ageGroupOf(age)) === ages);
    return isOfAge && group.includes(swimmer.id) && (!onlyLacking || lacksDetails(swimmer));
  }
  // A typed name looks through everyone.
  const shown = ordered
    .filter(({ swimmer, words }) => (typed.length > 0 ? startsWords(typed, words) : passesChips(swimmer)))
    .map(({ swimmer }) => swimmer);
  const selected = swimmers.filter(({ id }) => ticked.has(id));
  const allTicked = shown.length > 0 && shown.every(({ id }) => ticked.has(id));
  const edited = swimmers.find(({ id }) => id === editedId);
  const lacking = swimmers.filter(lacksDetails).length;

  const tick = useCallback(
    (id: string) =>
      setTicked((was) => new Set(was.has(id) ? [...was].filter((each) => each !== id) : [...was, id])),
    [],
  );

  return (
    <>
      <SearchField
        label="Find on the roster"
        placeholder="Find on the roster"
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={() => setEditedId(shown[0]?.id)}
      />
      {typed.length === 0 && (
        <Row wrap>
          <TrainingGroupChip />
          <SelectChip
            label="Age group"
            value={ages}
            options={plainChoices([ALL_AGES, ...AGE_GROUPS.map(bandName)])}
            onChange={setAges}
          />
          {(lacking > 0 || onlyLacking) && (
            <Chip
              label={`Missing details (${lacking})`}
              selected={onlyLacking}
              onPress={() => setOnlyLacking(!onlyLacking)}
            />
          )}
        </Row>
      )}
      {/* Not LongList, whose recycled rows would take the Tab key out of order. */}
      <FlatList
        data={shown}
        extraData={ticked}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={10}
        windowSize={5}
        style={styles.list}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={
          <RosterHeading
            count={
              shown.length < swimmers.length
                ? `${shown.length} of ${swimmers.length}`
                : countOf(shown.length, 'swimmer')
            }
            isTicked={allTicked}
            onPress={() => setTicked(allTicked ? NOBODY : new Set([...ticked, ...shown.map(({ id }) => id)]))}
          />
        }
        ListEmptyComponent={
          <EmptyState icon={Users} title="No swimmers here" message="Try another name or filter." />
        }
        renderItem={({ item }) => (
          <RosterRow swimmer={item} isTicked={ticked.has(item.id)} onTick={tick} onEdit={setEditedId} />
        )}
      />
      {selected.length > 0 ? (
        <SelectionBar selected={selected} sources={sources} onDone={() => setTicked(NOBODY)} />
      ) : (
        <Text variant="small" tone="muted" center style={styles.hint}>
          Tick swimmers to move them to a training group.
        </Text>
      )}
      {edited && (
        <DetailsSheet first={edited} shown={shown} roster={swimmers} onClose={() => setEditedId(undefined)} />
      )}
    </>
  );
}

export function RosterScreen() {
  const sources = useClubSources();
  const [isAdding, setAdding] = useState(false);
  const hasSwimmers = Boolean(sources.data?.swimmers.length);
  return (
    <Screen
      title="Roster"
      subtitle={sources.data?.clubName}
      back="/swimmers/coach"
      scroll={false}
      actions={
        hasSwimmers && (
          <IconButton icon={UserPlus} tone="accent" label="Add swimmers" onPress={() => setAdding(true)} />
        )
      }
    >
      <PremiumOnly reason="Premium keeps your roster, with training groups, birthdays and member ids.">
        <Loaded from={sources}>
          {(loaded) =>
            hasSwimmers ? (
              <Roster sources={loaded} />
            ) : (
              <EmptyState icon={Users} title="Nobody on the roster yet" message={HOW_TO_ADD}>
                <WaysToAdd />
              </EmptyState>
            )
          }
        </Loaded>
      </PremiumOnly>
      {isAdding && (
        <Sheet title="Add swimmers" onClose={() => setAdding(false)}>
          <Text tone="muted">{HOW_TO_ADD}</Text>
          <WaysToAdd onChosen={() => setAdding(false)} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, borderRadius: radius.lg },
  rows: { borderRadius: radius.lg, overflow: 'hidden' },
  hint: { paddingBottom: space.sm },
});
