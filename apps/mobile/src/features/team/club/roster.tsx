import type { RosterEntry } from '@swimtrack/api/teams';
import { heatSheetKey, nameWords, startsWords } from '@swimtrack/core/names';
import { formatCount } from '@swimtrack/core/numbers';
import { AGE_GROUP_NAMES } from '@swimtrack/core/ranking';
import { sexName, SEXES } from '@swimtrack/core/sex';
import { router } from 'expo-router';
import { useAtom } from 'jotai';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { preferenceAtom } from '@/sync/preference';
import { groupName } from '@/parts/swimmers/group-name';
import { profileLink } from '@/parts/swimmers/links';
import { Loaded } from '@/shell/loaded';
import { LongList } from '@/shell/long-list';
import { plainChoices, SelectChip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';
import { useRoster } from '@/resources/teams';
import { SaveRoster } from './save-roster';

const ALL = 'all';

const filtersAtom = preferenceAtom('roster-filters', { sex: ALL, ageGroup: ALL, raced: 'lately' });

function indexRoster(roster: RosterEntry[]) {
  return roster
    .map((swimmer) => {
      const words = nameWords(swimmer.name);
      return { swimmer, words, order: heatSheetKey(words) };
    })
    .sort((a, b) => (a.order < b.order ? -1 : 1));
}

function RosterList({ roster }: { roster: RosterEntry[] }) {
  const [filters, setFilters] = useAtom(filtersAtom);
  const [search, setSearch] = useState('');
  const indexed = useMemo(() => indexRoster(roster), [roster]);
  const latestSeason = roster.reduce(
    (latest, { lastSeason }) => (lastSeason && lastSeason > latest ? lastSeason : latest),
    '',
  );

  const typed = nameWords(search);
  const passesChips = ({ sex, ageGroup, lastSeason }: RosterEntry) =>
    [ALL, sex].includes(filters.sex) &&
    [ALL, ageGroup].includes(filters.ageGroup) &&
    (filters.raced === ALL || (lastSeason ?? latestSeason) === latestSeason);
  // A typed name looks through everyone.
  const shown = indexed
    .filter(({ swimmer, words }) => (typed.length > 0 ? startsWords(typed, words) : passesChips(swimmer)))
    .map(({ swimmer }) => swimmer);

  return (
    <>
      <SearchField
        label="Find on this roster"
        placeholder="Find on this roster"
        value={search}
        onChangeText={setSearch}
      />
      {typed.length === 0 && (
        <Row wrap>
          <SelectChip
            label="Sex"
            value={filters.sex}
            options={[
              { value: ALL, label: 'Everyone' },
              ...SEXES.map((sex) => ({ value: sex, label: sexName(sex, 18) })),
            ]}
            onChange={(sex) => setFilters({ ...filters, sex })}
          />
          <SelectChip
            label="Age group"
            value={filters.ageGroup}
            options={[{ value: ALL, label: 'All ages' }, ...plainChoices(AGE_GROUP_NAMES)]}
            onChange={(ageGroup) => setFilters({ ...filters, ageGroup })}
          />
          {latestSeason !== '' && (
            <SelectChip
              label="Raced"
              value={filters.raced}
              options={[
                { value: 'lately', label: latestSeason },
                { value: ALL, label: 'Any season' },
              ]}
              onChange={(raced) => setFilters({ ...filters, raced })}
            />
          )}
        </Row>
      )}
      {typed.length === 0 && <SaveRoster shown={shown} />}
      {shown.length === 0 ? (
        <EmptyState
          icon={Users}
          title="No swimmers here"
          message={
            roster.length > 0
              ? 'Try another name or filter.'
              : 'Swimmers appear once a meet of theirs is imported.'
          }
        />
      ) : (
        <LongList
          items={shown}
          keyOf={({ id }) => id}
          header={
            <Text variant="small" tone="muted">
              {formatCount(shown.length)} of {formatCount(roster.length)} swimmers · age group at their latest
              swim
            </Text>
          }
          renderRow={({ id, name, sex, ageGroup, lastSeason }, index) => (
            <ListRow
              testID="roster-row"
              first={index === 0}
              title={name}
              subtitle={joinFacts(
                ageGroup ? groupName(sex, ageGroup) : sexName(sex, null),
                lastSeason ? lastSeason !== latestSeason && `Last raced in ${lastSeason}` : 'No results yet',
              )}
              onPress={() => router.push(profileLink(id))}
            />
          )}
        />
      )}
    </>
  );
}

export function Roster({ teamId }: { teamId: string }) {
  return <Loaded from={useRoster(teamId)}>{(roster) => <RosterList roster={roster} />}</Loaded>;
}
