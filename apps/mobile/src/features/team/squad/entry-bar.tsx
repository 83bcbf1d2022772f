import { pickEvents, type Favour } from '@swimtrack/core/meet-entries/auto-pick';
import { countOf } from '@swimtrack/core/numbers';
import { ladderOn, type RaceTime } from '@swimtrack/core/standards/ladder';
import { router } from 'expo-router';
import { useAtom } from 'jotai';
import { memo, useState } from 'react';
import { saveEntries } from '@/resources/entries';
import { competitorOf, useMotivational } from '@/resources/standards';
import { preferenceAtom } from '@/sync/preference';
import { Button } from '@/ui/button';
import { SelectChip } from '@/ui/chip';
import { confirm } from '@/ui/confirm';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useIsWide } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { joinFacts } from '@/ui/wording';
import { NONE, type Entered } from './data';
import { ExportSheet } from './export/export-sheet';
import type { Member } from './members';
import { feesLine, tallyLine } from './tally';

const FAVOURS = [
  {
    value: 'strongest',
    label: 'Strongest',
    detail: 'Furthest under the cut, or with no cut, nearest to AAAA',
  },
  { value: 'nearest', label: 'Nearest cuts', detail: 'Closest to the next motivational time' },
] as const;

const favourAtom = preferenceAtom<Favour>('auto-pick-favours', 'strongest');

interface EntryBarProps {
  entered: Entered;
  members: Member[];
  /** Those whom the filters show, on whom picking and clearing act. */
  shown: Member[];
}

export const EntryBar = memo(function EntryBar({ entered, members, shown }: EntryBarProps) {
  const [isExporting, setExporting] = useState(false);
  const [favour, setFavour] = useAtom(favourAtom);
  const ladders = useMotivational().data ?? NONE;
  const isWide = useIsWide();
  const { events, terms } = entered;
  const withEntries = shown.filter(({ id }) => events.has(id));

  async function pick() {
    const picks = shown.flatMap(({ id, offers, profile, meet }) => {
      const own = events.get(id) ?? NONE;
      const swimmer = competitorOf(profile);
      const candidate = {
        offers: [...offers.values()],
        entered: own,
        away: terms.awayOf(id),
        relays: terms.relaysOf(id).map(({ host }) => host),
        ladderOf: (time: RaceTime) => ladderOn(ladders, swimmer, time, meet.ageDays.from),
      };
      const picked = pickEvents(terms.rules, candidate, favour);
      return picked.join() === own.join() ? [] : { swimmerId: id, events: picked };
    });
    if (picks.length > 0) await saveEntries(terms, picks);
    else toast('Nothing to add: nobody has a free place and a time that gets in.');
  }

  async function clear() {
    const title = `Withdraw ${countOf(withEntries.length, 'swimmer')}?`;
    const message = 'They are taken out of all their individual events. Relays stay.';
    if (!(await confirm({ title, message, action: 'Withdraw' }))) return;
    await saveEntries(
      terms,
      withEntries.map(({ id }) => ({ swimmerId: id, events: [] })),
    );
  }

  const Bar = isWide ? Row : Column;
  const isStarted = events.size > 0 || terms.relays.length > 0;
  return (
    <Bar gap={isWide ? 'sm' : 'xs'} style={{ paddingBottom: space.sm, marginTop: isWide ? 0 : -space.sm }}>
      <Row grow={isWide} gap="xs" style={{ minHeight: 44 }}>
        <Text variant="small" bold grow role="status">
          {joinFacts(tallyLine(entered, shown), feesLine(entered, members))}
        </Text>
        {withEntries.length > 0 && <Button kind="quiet" label="Clear" onPress={clear} />}
        <SelectChip label="Auto-pick favors" value={favour} options={FAVOURS} onChange={setFavour} />
      </Row>
      <Row>
        <Button grow={!isWide} kind={isStarted ? 'secondary' : 'primary'} label="Auto-pick" onPress={pick} />
        <Button kind="secondary" label="Relays" onPress={() => router.push('/swimmers/squad?view=relays')} />
        <Button
          kind={isStarted ? 'primary' : 'secondary'}
          label="Export"
          disabled={!isStarted}
          onPress={() => setExporting(true)}
        />
      </Row>
      {isExporting && <ExportSheet {...{ entered, members }} onClose={() => setExporting(false)} />}
    </Bar>
  );
});
