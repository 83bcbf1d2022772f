import type { ClubRecord } from '@swimtrack/api/club-records';
import { LIST_LIMITS } from '@swimtrack/api/spaces';
import { countOf, formatCount } from '@swimtrack/core/numbers';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { UnreadLines } from '@/parts/files/unread-lines';
import { WithOpenedFiles } from '@/parts/files/with-opened-files';
import { removeOlderRecords, saveOlderRecords, useOlderRecords } from '@/resources/club-records';
import type { OpenedFile } from '@/resources/files';
import { PremiumOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { useAction } from '@/sync/use-action';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { joinFacts } from '@/ui/wording';
import { ShortList } from '../club/short-list';
import { OlderRecordRow } from './older-record-row';
import { sheetRecords } from './sheet-records';

const { most } = LIST_LIMITS.clubRecords;

function Review({ files, held }: { files: OpenedFile[]; held: ClubRecord[] }) {
  const { total, added, replaced, unread } = useMemo(
    () =>
      sheetRecords(
        files.flatMap(({ contents }) => contents.records),
        held,
      ),
    [files, held],
  );
  const hasRoom = held.length + added.length <= most;
  const save = useAction(
    async () => {
      if (added.length > 0) await saveOlderRecords(added.map((record) => ({ ...record, id: randomUUID() })));
      if (replaced.length > 0) await removeOlderRecords(replaced);
      router.dismissTo('/swimmers/record-board');
    },
    (error) => toast(`Couldn't save the records. ${error.message}`),
  );
  return (
    <>
      <Card>
        <Text variant="heading">{countOf(total, 'record')} on this sheet</Text>
        <Text tone="muted">
          {joinFacts(
            `${added.length} new`,
            total > added.length && `${total - added.length} already here`,
            replaced.length > 0 && `${replaced.length} to be replaced`,
          )}
        </Text>
        {!hasRoom && (
          <Notice tone="danger">
            There is room for {formatCount(most)} older records. Open a shorter sheet, or remove some first.
          </Notice>
        )}
        <Button
          label={added.length + replaced.length > 0 ? 'Add to the record board' : 'Back to the record board'}
          disabled={!hasRoom}
          busy={save.isPending}
          onPress={() => save.mutate()}
        />
      </Card>
      <UnreadLines lines={[...files.flatMap(({ contents }) => contents.unread), ...unread]} />
      <ShortList
        title="To be replaced"
        note="The sheet has each of these with another time, name or date."
        items={replaced}
      >
        {(record, first) => <OlderRecordRow record={record} first={first} />}
      </ShortList>
      <ShortList title="New" items={added}>
        {(record, first) => <OlderRecordRow record={record} first={first} />}
      </ShortList>
    </>
  );
}

export function RecordsSheetScreen() {
  const older = useOlderRecords();
  return (
    <Screen narrow title="Sheet of records" back="/swimmers/record-board">
      <PremiumOnly reason="Premium keeps your club’s records by age group, shows who is close, and prints them for the wall.">
        <WithOpenedFiles>
          {(files) => <Loaded from={older}>{(held) => <Review files={files} held={held} />}</Loaded>}
        </WithOpenedFiles>
      </PremiumOnly>
    </Screen>
  );
}
