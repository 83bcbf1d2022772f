import type { Swimmer } from '@swimtrack/api/swimmers';
import { nameWords, startsWords } from '@swimtrack/core/names';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { isPrivate, useSavedSwimmers } from '@/resources/swimmers';
import { useSaveSwimmer } from '@/parts/swimmers/data';
import { searchFacts } from '@/parts/swimmers/describe';
import { newSwimmerLink } from '@/parts/swimmers/links';
import type { Search } from '@/parts/swimmers/search';
import { Box } from '@/platform/elements';
import { Loaded } from '@/shell/loaded';
import { Scroller } from '@/shell/scroller';
import { Tag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { ruleAbove, themedStyles } from '@/ui/theme';

/** Saved swimmers are matched on the device too, so that a squad can be searched with no signal. */
function savedMatches(saved: readonly Swimmer[], { q, team, lsc }: Search['typed']): Swimmer[] {
  const fits = (typed: string, name: string) => startsWords(nameWords(typed), nameWords(name));
  return saved.filter(
    (swimmer) => fits(q, swimmer.name) && fits(team, swimmer.teamName ?? '') && (!lsc || lsc === swimmer.lsc),
  );
}

interface SearchResultsProps {
  search: Search;
  onOpen: (swimmer: Swimmer) => void;
}

export function SearchResults({ search, onOpen }: SearchResultsProps) {
  const styles = useStyles();
  const saved = useSavedSwimmers().data ?? [];
  const save = useSaveSwimmer();
  const { typed, found } = search;
  const onDevice = savedMatches(saved, typed);
  const fromServer = found.data?.items ?? [];
  // A row that has just been saved keeps its place under the thumb.
  const swimmers = [
    ...onDevice.filter(({ id }) => !fromServer.some((other) => other.id === id)),
    ...fromServer,
  ];
  const name = typed.q.trim();

  return (
    <Scroller keyboardDismissMode="on-drag">
      <Card flush testID="search-results">
        {swimmers.map((swimmer, at) => (
          <Row
            key={swimmer.id}
            gap="none"
            testID={`result-${swimmer.id}`}
            style={[styles.row, at > 0 && styles.ruled]}
          >
            <Box style={styles.name}>
              <ListRow
                first
                title={swimmer.name}
                subtitle={isPrivate(swimmer) ? 'Added by you' : searchFacts(swimmer)}
                trailing={false}
                onPress={() => onOpen(swimmer)}
              />
            </Box>
            {saved.some(({ id }) => id === swimmer.id) ? (
              <Tag label="Saved" tone="success" />
            ) : (
              <Button
                kind="quiet"
                icon={Plus}
                label="Save"
                spokenLabel={`Save ${swimmer.name}`}
                onPress={() => save(swimmer)}
              />
            )}
          </Row>
        ))}
      </Card>
      <Loaded from={found}>
        {({ next }) => (
          <Text tone="muted" center>
            {next
              ? 'There are more. Add a name, team or LSC to narrow them down.'
              : swimmers.length === 0
                ? 'No swimmer found. Their meets may not be on this server yet.'
                : 'Not the one? Their meets may not be on this server yet.'}
          </Text>
        )}
      </Loaded>
      {(found.data ?? found.error) && (
        <Column>
          <Button
            kind={swimmers.length === 0 ? 'primary' : 'quiet'}
            label={name && swimmers.length === 0 ? `Add ${name} yourself` : 'Add a swimmer yourself'}
            onPress={() => {
              search.clear();
              router.push(newSwimmerLink(name));
            }}
          />
        </Column>
      )}
    </Scroller>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingRight: 14 },
  ruled: ruleAbove(colors),
  name: { flex: 1 },
}));
