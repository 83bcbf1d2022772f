import { LSCS } from '@swimtrack/core/lsc';
import { useEffect, useState } from 'react';
import { Button } from '@/ui/button';
import { SelectChip } from '@/ui/chip';
import { TextField } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { useSwimmerSearch } from './data';

/** Short enough to feel live, and long enough to skip most letters of a quickly typed name. */
const TYPING_PAUSE_MS = 100;

const LSC_CHOICES = [
  { value: '', label: 'Any LSC' },
  ...LSCS.map(({ code, name }) => ({ value: code, label: code, detail: name })),
];

const NOTHING = { q: '', team: '', lsc: '' };

export function useSearch(startName = '') {
  const [typed, setTyped] = useState({ ...NOTHING, q: startName });
  const [asked, setAsked] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const names = ({ q, team }: typeof typed) => (q + team).trim() !== '';
  return {
    typed,
    change: (part: Partial<typeof typed>) => setTyped({ ...typed, ...part }),
    clear: () => setTyped(NOTHING),
    isActive: names(typed),
    found: useSwimmerSearch(asked, names(asked)),
  };
}

export type Search = ReturnType<typeof useSearch>;

export function SearchFields({ search: { typed, change, clear, isActive } }: { search: Search }) {
  return (
    <Column gap="sm">
      <Row gap="xs">
        <SearchField
          grow
          label="Search by name"
          placeholder="Search by name"
          autoCapitalize="words"
          value={typed.q}
          onChangeText={(q) => change({ q })}
        />
        {isActive && <Button kind="quiet" label="Done" onPress={clear} />}
      </Row>
      {isActive && (
        <Row>
          <TextField
            grow
            hideLabel
            label="Team"
            placeholder="Team (optional)"
            maxLength={100}
            value={typed.team}
            onChangeText={(team) => change({ team })}
          />
          <SelectChip
            label="LSC"
            value={typed.lsc}
            options={LSC_CHOICES}
            onChange={(lsc) => change({ lsc })}
          />
        </Row>
      )}
    </Column>
  );
}
