import { ageGroupOf, OPEN_BAND } from '@swimtrack/core/age-group';
import { countOf, formatCount } from '@swimtrack/core/numbers';
import { cutDoubts } from '@swimtrack/core/own-cuts/doubts';
import { cutKeyOf, withChanges, type CutKey, type CutRow } from '@swimtrack/core/own-cuts/rows';
import { levelsOf } from '@swimtrack/core/standards/levels';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile, useSelectedSwimmer } from '@/resources/swimmers';
import { useDiscardGuard } from '@/shell/discard-guard';
import { Screen } from '@/shell/screen';
import { Scroller } from '@/shell/scroller';
import { useToday } from '@/sync/today';
import { useAction } from '@/sync/use-action';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import { useTableChoice } from '../table-choice';
import { AddTimesSheet } from './add-times-sheet';
import { CutsGrid } from './cuts-grid';
import type { Draft, Facts } from './draft';
import { FactsSheet } from './facts-sheet';
import { MendSheet } from './mend-sheet';
import { choiceOfPage, nearestPage, PageChips, type PageChoice } from './page-chips';

export interface Saving {
  label: string;
  /** Whether to ask for dates that are missing, since a cut cannot be called made without them. */
  wantsDates: boolean;
  /** Gives the step that leaves the screen. */
  save: (draft: Draft) => Promise<() => void>;
}

interface CutsEditorProps {
  title: string;
  /** Such as the file's name. */
  source?: string;
  opened: Draft;
  saving: Saving;
  notices?: ReactNode;
}

type OpenSheet = 'add' | 'facts' | 'facts-then-save' | CutKey;

const stampOf = (row: CutRow) => `${cutKeyOf(row)} ${row.timeCs} ${row.ceilingCs ?? ''}`;

/** The cuts that look wrong, by key, less those that the user has called right. */
function useDoubts(rows: CutRow[]) {
  const [accepted, setAccepted] = useState<string[]>([]);
  const all = useMemo(() => cutDoubts(rows), [rows]);
  const doubts = new Map<string, { row: CutRow; message: string }>();
  for (const { row: index, message } of all) {
    const row = rows[index];
    if (row && !accepted.includes(stampOf(row))) doubts.set(cutKeyOf(row), { row, message });
  }
  return [doubts, (row: CutRow) => setAccepted([...accepted, stampOf(row)])] as const;
}

/** Shows a table of cuts as it was understood, for the user to check, change and save. */
export function CutsEditor({ title, source, opened, saving, notices }: CutsEditorProps) {
  const [first] = useState(opened);
  const [facts, setFacts] = useState(first.facts);
  const [rows, setRows] = useState(first.rows);
  const [sheet, setSheet] = useState<OpenSheet | undefined>(rows.length === 0 && !source ? 'add' : undefined);
  const [hasSeenFacts, setSeenFacts] = useState(false);
  const [usual] = useTableChoice(useProfile(useSelectedSwimmer()?.id).data, useToday());
  const [choice, choose] = useState<PageChoice>();
  const page = nearestPage(rows, choice ?? { sex: usual.sex, age: usual.age });
  const [doubts, accept] = useDoubts(rows);
  const [firstDoubt] = doubts.values();

  const markSaved = useDiscardGuard(
    rows !== first.rows || JSON.stringify(facts) !== JSON.stringify(first.facts),
  );
  const save = useAction(async (given: Facts) => {
    const leave = await saving.save({ facts: given, rows });
    markSaved();
    leave();
  });
  const lacksDates = saving.wantsDates && !hasSeenFacts && !(facts.meetStart && facts.validFrom);

  const close = () => setSheet(undefined);
  function put(added: CutRow[]) {
    setRows(withChanges(rows, { put: added, remove: [] }));
    if (added[0]) choose(choiceOfPage(added[0]));
  }
  function open(cut: CutKey) {
    choose(choiceOfPage(cut));
    setSheet(cut);
  }
  function keepFacts(given: Facts) {
    setFacts(given);
    setSeenFacts(true);
    close();
  }

  return (
    <Screen title={title} subtitle={joinFacts(facts.name, source)} back="/standards" scroll={false} narrow>
      <Scroller>
        <Row wrap style={styles.chips}>
          {page && <PageChips rows={rows} page={page} onChange={choose} />}
          <Chip label="Name and dates" icon={ChevronDown} onPress={() => setSheet('facts')} />
        </Row>
        {firstDoubt ? (
          <Notice
            action={
              <Button
                kind="quiet"
                label="Check"
                spokenLabel="Check this time"
                onPress={() => open(firstDoubt.row)}
              />
            }
          >
            <Text variant="small" tone="warning" bold>
              {formatCount(doubts.size)} of {countOf(rows.length, 'time')}{' '}
              {doubts.size === 1 ? 'looks' : 'look'} wrong.
            </Text>{' '}
            {firstDoubt.message}
          </Notice>
        ) : (
          <Text variant="small" tone="muted">
            {page
              ? `${countOf(rows.length, 'time')} in all. Tap one to change it.`
              : 'No times yet. Add the events that matter to you.'}
          </Text>
        )}
        {notices}
        {page && <CutsGrid rows={rows} page={page} doubted={doubts} onOpen={open} />}
        <Button kind="secondary" icon={Plus} label="Add times" onPress={() => setSheet('add')} />
      </Scroller>
      <Column gap="sm" style={styles.foot}>
        {save.error && <Notice tone="danger">{save.error.message}</Notice>}
        <Button
          label={saving.label}
          busy={save.isPending}
          disabled={rows.length === 0}
          onPress={() => (lacksDates || !facts.name ? setSheet('facts-then-save') : save.mutate(facts))}
        />
      </Column>

      {sheet === 'add' && (
        <AddTimesSheet
          start={{
            ...(usual.age === undefined ? OPEN_BAND : ageGroupOf(usual.age)),
            ...{ sex: usual.sex ?? 'F', level: 'Qualifying', course: 'SCY' },
            ...page,
          }}
          levels={levelsOf(rows)}
          onAdd={put}
          onClose={close}
        />
      )}
      {(sheet === 'facts' || sheet === 'facts-then-save') && (
        <FactsSheet
          facts={facts}
          action={sheet === 'facts' ? 'Done' : 'Save'}
          onClose={keepFacts}
          onDone={(given) => {
            keepFacts(given);
            if (sheet === 'facts-then-save') save.mutate(given);
          }}
        />
      )}
      {typeof sheet === 'object' && (
        <MendSheet
          cut={sheet}
          row={rows.find((row) => cutKeyOf(row) === cutKeyOf(sheet))}
          doubt={doubts.get(cutKeyOf(sheet))?.message}
          onKeep={(row) => {
            const doubted = doubts.get(cutKeyOf(row))?.row;
            if (doubted && stampOf(doubted) === stampOf(row)) accept(row);
            else put([row]);
            close();
          }}
          onRemove={() => {
            setRows(withChanges(rows, { put: [], remove: [sheet] }));
            close();
          }}
          onClose={close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: space.xs, paddingTop: space.xs },
  foot: { paddingBottom: space.md },
});
