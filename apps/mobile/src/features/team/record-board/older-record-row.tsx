import { bandName } from '@swimtrack/core/age-group';
import { formatDate } from '@swimtrack/core/calendar';
import type { OlderRecord } from '@swimtrack/core/club/record-board';
import { raceName } from '@/parts/race-name';
import { groupName } from '@/parts/swimmers/group-name';
import { Time } from '@/parts/time';
import { ListRow } from '@/ui/list-row';
import { joinFacts } from '@/ui/wording';

interface OlderRecordRowProps {
  record: OlderRecord;
  first: boolean;
  onPress?: () => void;
}

export const OlderRecordRow = ({ record, ...row }: OlderRecordRowProps) => (
  <ListRow
    {...row}
    testID="older-record"
    title={`${groupName(record.sex, bandName(record))} ${raceName(record)}`}
    subtitle={joinFacts(record.holder, record.date && formatDate(record.date))}
    trailing={<Time variant="heading" cs={record.timeCs} />}
  />
);
