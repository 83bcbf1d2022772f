import { countOf } from '@swimtrack/core/numbers';
import { pickEvents } from '@swimtrack/core/season-planning/entries';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useIsWide } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import { NO_EVENTS, type Entered } from './data';
import { saveEntries } from '@/resources/entries';
import { ExportSheet } from './export-sheet';
import type { Member } from './members';

function tally({ events, relays, limit }: Entered, members: Member[]) {
  const counts = members.map(({ id }) => events.get(id)?.length ?? 0).filter(Boolean);
  const total = counts.reduce((sum, count) => sum + count, 0);
  const over = counts.filter((count) => count > limit).length;
  const relayCount = relays.flatMap(({ lineups }) => lineups).length;
  return joinFacts(
    total > 0
      ? `${countOf(counts.length, 'swimmer')} in ${countOf(total, 'swim')}`
      : `${members.filter(({ cuts }) => cuts > 0).length} of ${members.length} with a cut`,
    relayCount > 0 && countOf(relayCount, 'relay'),
    over > 0 && `${over} over the limit`,
  );
}

/** Picking and clearing act on the swimmers whom the filters show. */
export const EntryBar = memo(function EntryBar({ entered, shown }: { entered: Entered; shown: Member[] }) {
  const [isExporting, setExporting] = useState(false);
  const isWide = useIsWide();
  const { events, limit } = entered;
  const withEntries = shown.filter(({ id }) => events.has(id));
  const picks = shown.flatMap(({ id, verdicts }) => {
    const own = events.get(id) ?? NO_EVENTS;
    const picked = pickEvents([...verdicts.values()], own, limit);
    return picked.join() === own.join() ? [] : { swimmerId: id, events: picked };
  });

  async function clear() {
    const title = `Withdraw ${countOf(withEntries.length, 'swimmer')}?`;
    const message = 'They are taken out of all their individual events. Relays stay.';
    if (!(await confirm({ title, message, action: 'Withdraw' }))) return;
    await saveEntries(
      entered,
      withEntries.map(({ id }) => ({ swimmerId: id, events: [] })),
    );
  }

  const Bar = isWide ? Row : Column;
  const isStarted = events.size > 0 || entered.relays.length > 0;
  return (
    <Bar gap="xs" style={{ paddingBottom: space.sm, marginTop: isWide ? 0 : -space.sm }}>
      <Row grow={isWide} style={{ minHeight: 44 }}>
        <Text variant="small" bold grow role="status">
          {tally(entered, shown)}
        </Text>
        {withEntries.length > 0 && <Button kind="quiet" label="Clear" onPress={clear} />}
      </Row>
      <Row>
        <Button
          grow={!isWide}
          kind={isStarted ? 'secondary' : 'primary'}
          label="Auto-pick"
          disabled={picks.length === 0}
          onPress={() => saveEntries(entered, picks)}
        />
        <Button kind="secondary" label="Relays" onPress={() => router.push('/swimmers/squad?view=relays')} />
        <Button
          kind={isStarted ? 'primary' : 'secondary'}
          label="Export"
          disabled={!isStarted}
          onPress={() => setExporting(true)}
        />
      </Row>
      {isExporting && <ExportSheet entered={entered} onClose={() => setExporting(false)} />}
    </Bar>
  );
});
