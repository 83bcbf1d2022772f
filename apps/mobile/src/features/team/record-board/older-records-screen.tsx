import type { ClubRecord } from '@swimtrack/api/club-records';
import { compareBands } from '@swimtrack/core/age-group';
import { boardBands } from '@swimtrack/core/club/record-board';
import { compareCourses, compareEvents } from '@swimtrack/core/event';
import { countOf } from '@swimtrack/core/numbers';
import { EVENT_SEXES } from '@swimtrack/core/sex';
import { randomUUID } from 'expo-crypto';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, useState } from 'react';
import { OpenFileButton } from '@/parts/files/open-file-button';
import {
  editOlderRecord,
  removeOlderRecords,
  saveOlderRecords,
  useOlderRecords,
} from '@/resources/club-records';
import { PremiumOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { LongList } from '@/shell/long-list';
import { Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { OlderRecordRow } from './older-record-row';
import { RecordForm, type RecordScope } from './record-form';

const FIRST_SCOPE: RecordScope = { sex: 'F', ageMin: null, ageMax: 10, event: '50 FR', course: 'SCY' };

const inBoardOrder = (a: ClubRecord, b: ClubRecord) =>
  compareCourses(a.course, b.course) ||
  compareBands(a, b) ||
  EVENT_SEXES.indexOf(a.sex) - EVENT_SEXES.indexOf(b.sex) ||
  compareEvents(a.event, b.event) ||
  a.timeCs - b.timeCs;

async function removeAll(records: ClubRecord[]) {
  const title = `Remove ${countOf(records.length, 'older record')}?`;
  const message = 'The board will then come from your swimmers’ times alone.';
  if (await confirm({ title, message, action: 'Remove' })) await removeOlderRecords(records);
}

function OlderRecords({ held }: { held: ClubRecord[] }) {
  const records = useMemo(() => [...held].sort(inBoardOrder), [held]);
  const [edited, setEdited] = useState<ClubRecord | 'new' | null>(null);
  const [lastScope, setLastScope] = useState(FIRST_SCOPE);
  const ways = (grow: boolean) => (
    <>
      <OpenFileButton grow={grow} label="Open a sheet" answers={{ records: 'Club records' }} />
      <Button grow={grow} kind="secondary" label="Type one in" onPress={() => setEdited('new')} />
    </>
  );
  return (
    <>
      {records.length === 0 ? (
        <EmptyState
          icon={Trophy}
          title="Bring in the old board"
          message="Open a spreadsheet with each record’s event, time and holder. Sex, age group and course can be columns or headings."
        >
          {ways(false)}
        </EmptyState>
      ) : (
        <>
          <Row>{ways(true)}</Row>
          <LongList
            items={records}
            keyOf={({ id }) => id}
            renderRow={(record, at) => (
              <OlderRecordRow record={record} first={at === 0} onPress={() => setEdited(record)} />
            )}
            footer={<Button kind="danger" label="Remove them all" onPress={() => removeAll(records)} />}
          />
        </>
      )}
      {edited && (
        <Sheet
          title={edited === 'new' ? 'Add a record' : 'Change this record'}
          onClose={() => setEdited(null)}
        >
          <RecordForm
            start={edited === 'new' ? lastScope : edited}
            bands={boardBands(held)}
            onSave={async ({ timeCs, holder, date, ...scope }) => {
              const record = { ...scope, timeCs, holder, date };
              await (edited === 'new'
                ? saveOlderRecords([{ ...record, id: randomUUID() }])
                : editOlderRecord(edited, record));
              setLastScope(scope);
              setEdited(null);
            }}
          />
          {edited !== 'new' && (
            <Button
              kind="danger"
              label="Remove"
              onPress={() => removeOlderRecords([edited]).then(() => setEdited(null))}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

export function OlderRecordsScreen() {
  const older = useOlderRecords();
  return (
    <Screen
      narrow
      scroll={false}
      title="Older records"
      subtitle="Those that your swimmers’ times do not cover"
      back="/swimmers/record-board"
    >
      <PremiumOnly reason="Premium keeps your club’s records by age group, shows who is close, and prints them for the wall.">
        <Loaded from={older}>{(held) => <OlderRecords held={held} />}</Loaded>
      </PremiumOnly>
    </Screen>
  );
}
