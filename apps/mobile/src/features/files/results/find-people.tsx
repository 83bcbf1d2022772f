import { groupsOf } from '@swimtrack/core/groups';
import { nameWords, startsWords } from '@swimtrack/core/names';
import { countOf } from '@swimtrack/core/numbers';
import { useDeferredValue, useMemo, useState } from 'react';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { SelectChip } from '@/ui/chip';
import { Row, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { ClubRoster } from './club-roster';
import { distinctPeople, type Entrant } from './entrants';
import { PersonRow } from './person-row';

const MOST_SHOWN = 8;
const NO_TEAM = 'No team given';

export const clubOf = ({ team, lsc }: Entrant) => (team ? team + (lsc ? ` (${lsc})` : '') : NO_TEAM);

interface FindPeopleProps {
  others: Entrant[];
  title: string;
  /** A squad's club, whose new swimmers must not go unnoticed. */
  ownClub?: string;
}

/** Finds a child by name, or a whole club, among the people who are not in the space yet. */
export function FindPeople({ others, title, ownClub }: FindPeopleProps) {
  const [search, setSearch] = useState('');
  const [club, setClub] = useState<string>();
  const text = useDeferredValue(search);
  const named = useMemo(
    () => groupsOf(others, ({ name }) => name).map((rows) => ({ rows, words: nameWords(rows[0].name) })),
    [others],
  );
  const clubs = useMemo(
    () => groupsOf(others, clubOf).sort((a, b) => (clubOf(a[0]) < clubOf(b[0]) ? -1 : 1)),
    [others],
  );
  const { found, hasMore } = useMemo(() => {
    const typed = nameWords(text);
    // A short list, such as one swimmer's own times, needs no search.
    const isListed = typed.length > 0 || named.length <= MOST_SHOWN;
    const hits = isListed ? named.filter(({ words }) => startsWords(typed, words)) : [];
    return {
      found: hits.slice(0, MOST_SHOWN).flatMap(({ rows }) => distinctPeople(rows)),
      hasMore: hits.length > MOST_SHOWN,
    };
  }, [named, text]);
  const roster = search === '' ? clubs.find(([first]) => clubOf(first) === club) : undefined;
  const options = useMemo(
    () =>
      clubs.map((rows) => ({
        value: clubOf(rows[0]),
        label: clubOf(rows[0]),
        detail: countOf(new Set(rows.map(({ name }) => name)).size, 'swimmer'),
      })),
    [clubs],
  );
  const newcomers = options.find(({ value }) => value === ownClub);

  return (
    <Section title={title}>
      {newcomers && !roster && (
        <Notice
          tone="accent"
          action={
            <Button
              kind="quiet"
              label="Show"
              spokenLabel="Show who is not saved"
              onPress={() => setClub(ownClub)}
            />
          }
        >
          Not saved yet: {newcomers.detail} of {ownClub}.
        </Notice>
      )}
      {named.length > MOST_SHOWN && (
        <SearchField
          label="Search the file"
          placeholder="Your swimmer’s name"
          value={search}
          onChangeText={setSearch}
        />
      )}
      {!roster && found.length > 0 && (
        <Card flush>
          {found.map((entrant, at) => (
            <PersonRow
              key={`${entrant.name} ${entrant.age} ${entrant.team} ${at}`}
              entrant={entrant}
              first={at === 0}
              onDone={() => setSearch('')}
            />
          ))}
        </Card>
      )}
      {text !== '' && (hasMore || found.length === 0) && (
        <Text variant="small" tone="muted">
          {hasMore
            ? 'Type more of the name to see the rest.'
            : 'Nobody else in the file has that name. Try the last name alone.'}
        </Text>
      )}
      {named.length > 1 && (
        <Row wrap>
          <Text tone="muted">Coaching?</Text>
          <SelectChip
            label="Add a whole club"
            value={roster && club}
            options={options}
            onChange={(chosen: string) => {
              setSearch('');
              setClub(chosen);
            }}
          />
        </Row>
      )}
      {roster && <ClubRoster key={club} entrants={roster} />}
    </Section>
  );
}
