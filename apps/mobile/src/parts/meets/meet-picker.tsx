import type { PublicationSummary } from '@swimtrack/api/standards';
import { nameWords, startsWords } from '@swimtrack/core/names';
import { distanceFromHome, type Home } from '@swimtrack/core/season-planning/suggestions';
import { newestEditions } from '@swimtrack/core/standards/editions';
import { sourceLine } from '@swimtrack/core/standards/names';
import { router, useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useCatalogue } from '@/resources/standards';
import { Loaded } from '@/shell/loaded';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { addCutsLink } from './links';

const MOST_SHOWN = 30;

function matching(catalogue: PublicationSummary[], search: string, home: Home) {
  const wanted = nameWords(search);
  const rank = (each: PublicationSummary) =>
    each.isOwn ? -2 : each.type === 'motivational' ? -1 : (distanceFromHome(each, home) ?? 3);
  const matches = (each: PublicationSummary) => {
    const words = nameWords([each.name, each.shortName, each.publisher].join(' '));
    return each.courses.length > 0 && startsWords(wanted, words);
  };
  return newestEditions(catalogue)
    .filter(matches)
    .sort((a, b) => rank(a) - rank(b))
    .slice(0, MOST_SHOWN);
}

interface MeetPickerProps {
  home: Home;
  /** Picks a table to start own cuts from. */
  toCopy?: boolean;
  forSquad?: boolean;
  onPick: (publication: PublicationSummary) => void;
  onClose: () => void;
}

export function MeetPicker({ home, toCopy, forSquad, onPick, onClose }: MeetPickerProps) {
  const [search, setSearch] = useState('');
  const { swimmerId } = useLocalSearchParams<{ swimmerId?: string }>();
  return (
    <Sheet title={toCopy ? 'Which table?' : 'Which cuts does it use?'} onClose={onClose}>
      <SearchField
        label="Search meets"
        placeholder="Search, such as Futures or Texas"
        value={search}
        onChangeText={setSearch}
      />
      {!toCopy && (
        <Card flush>
          <ListRow
            first
            icon={FileUp}
            title="Bring its own cuts"
            subtitle="From a PDF, sheet or event file, or typed in"
            onPress={() => {
              onClose();
              router.push(addCutsLink(forSquad ? { for: 'squad' } : swimmerId ? { swimmerId } : {}), {
                withAnchor: true,
              });
            }}
          />
        </Card>
      )}
      <Loaded from={useCatalogue()}>
        {(catalogue) => {
          const found = matching(catalogue, search, home);
          if (found.length === 0)
            return <Text tone="muted">Nothing matches. Try the meet’s LSC or zone.</Text>;
          return (
            <Card flush>
              {found.map((each, index) => (
                <ListRow
                  key={each.id}
                  first={index === 0}
                  title={each.name}
                  subtitle={
                    each.type === 'motivational' && !toCopy && !each.isOwn
                      ? 'For a meet that asks for a level, such as A times'
                      : sourceLine(each)
                  }
                  onPress={() => {
                    onClose();
                    onPick(each);
                  }}
                />
              ))}
            </Card>
          );
        }}
      </Loaded>
    </Sheet>
  );
}
