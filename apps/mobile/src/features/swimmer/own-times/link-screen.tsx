import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import type { Swimmer } from '@swimtrack/api/swimmers';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import SearchX from 'lucide-react-native/icons/search-x';
import { useAction } from '@/sync/use-action';
import { searchFacts } from '@/parts/swimmers/describe';
import { profileLink } from '@/parts/swimmers/links';
import { SearchFields, useSearch } from '@/parts/swimmers/search';
import { SwimmerPicks } from '@/parts/swimmers/swimmer-picks';
import { Loaded } from '@/shell/loaded';
import { confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { joinFacts } from '@/ui/wording';
import { linkSwimmer } from '@/resources/own-times';
import { SavedSwimmerScreen } from './saved-swimmer-screen';

const warningFor = (own: SavedSwimmer, { sex, birthYear }: Swimmer) => {
  if (sex !== own.sex) return 'Their sex differs from the one you entered. ';
  return birthYear && birthYear !== own.birthYear
    ? 'Their year of birth differs from the one you entered. '
    : '';
};

function LinkSearch({ swimmer }: { swimmer: SavedSwimmer }) {
  const search = useSearch(swimmer.name);

  const link = useAction(async (imported: Swimmer) => {
    const message = `${joinFacts(imported.name, searchFacts(imported))}. ${warningFor(swimmer, imported)}Your times, goals and the birthday move to them. This cannot be undone.`;
    if (!(await confirm({ title: 'Is this the same swimmer?', message, action: 'Link' }))) return;
    await linkSwimmer(swimmer.id, imported.id);
    router.dismissTo('/swimmers');
    router.push(profileLink(imported.id));
  });

  return (
    <>
      <SearchFields search={search} />
      {link.error && <Notice tone="danger">{`Couldn't link. ${link.error.message}`}</Notice>}
      {search.isActive && (
        <Loaded from={search.found}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                icon={SearchX}
                title="No official results yet"
                message="Try the last name alone, or look again after their next meet."
              />
            ) : (
              <SwimmerPicks swimmers={items} onPick={link.mutate} />
            )
          }
        </Loaded>
      )}
    </>
  );
}

export const LinkScreen = () => (
  <SavedSwimmerScreen title="Link results">
    {(_, swimmer) =>
      swimmer.isPrivate ? (
        <LinkSearch swimmer={swimmer} />
      ) : (
        <EmptyState icon={Link} title="These are the official results" />
      )
    }
  </SavedSwimmerScreen>
);
