import { formatDate } from '@swimtrack/core/calendar';
import { doubtLine } from '@swimtrack/core/season-planning/reason';
import { tableVerdicts } from '@swimtrack/core/season-planning/table-verdicts';
import { sharedDoubts } from '@swimtrack/core/season-planning/verdict';
import type { Cut } from '@swimtrack/core/standards/cuts';
import type { Publication, StandardSet } from '@swimtrack/core/standards/publication';
import { formatTime } from '@swimtrack/core/time';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useMeetOfTable } from '@/resources/target-meets';
import { useToday } from '@/sync/today';
import { CutRow } from '@/parts/cuts/cut-row';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Time } from '@/parts/time';
import { joinFacts } from '@/ui/wording';

export interface EventCuts {
  publication: Publication;
  set: StandardSet;
  event: string;
  cuts: readonly Cut[];
}

export function EventSwimmerCard({
  profile,
  publication,
  set,
  event,
}: EventCuts & { profile: SwimmerProfile }) {
  const today = useToday();
  const verdicts = tableVerdicts({ meet: useMeetOfTable(publication), set }, competitorOf(profile), event);
  // Every level that is still to get is measured from the same swim as the fastest level is.
  const { swim, timeCs, outside } = verdicts.at(-1) ?? {};
  const stated = sharedDoubts(verdicts);
  const lines = [
    swim
      ? joinFacts(swim.course !== set.course && swim.course, formatDate(swim.date, today), swim.meetName)
      : outside
        ? 'No swim counts yet'
        : `No ${set.course} time yet`,
    outside &&
      `${formatTime(outside.swim.timeCs)} on ${formatDate(outside.swim.date, today)} is outside the window`,
    doubtLine({ doubts: stated }),
  ];
  return (
    <Card flush testID={`swimmer-${profile.swimmer.id}`}>
      <ListRow
        first
        title={profile.swimmer.name}
        subtitle={lines.filter(Boolean).join('\n')}
        trailing={timeCs ? <Time cs={timeCs} variant="figure" /> : null}
      />
      {(swim ?? outside) &&
        verdicts.map((verdict) => <CutRow key={verdict.cut.level} {...{ verdict, profile, stated }} />)}
    </Card>
  );
}
