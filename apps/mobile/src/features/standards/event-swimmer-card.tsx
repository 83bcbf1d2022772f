import { ageRangeOn, formatAgeRange } from '@swimtrack/core/age';
import { formatDate } from '@swimtrack/core/calendar';
import type { Cut } from '@swimtrack/core/standards/cuts';
import type { Publication, StandardSet } from '@swimtrack/core/standards/publication';
import { fitOf, judgeCuts } from '@swimtrack/core/standards/set-check';
import { bestSwim } from '@swimtrack/core/swim';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useWindowOf } from '@/resources/target-meets';
import { useToday } from '@/sync/today';
import { CutRow } from '@/parts/cuts/cut-row';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Time } from '@/ui/text';
import { joinFacts } from '@/ui/wording';

export interface EventCuts {
  publication: Publication;
  set: StandardSet;
  event: string;
  cuts: Cut[];
}

export function EventSwimmerCard({
  profile,
  publication,
  set,
  event,
  cuts,
}: EventCuts & { profile: SwimmerProfile }) {
  const today = useToday();
  const window = useWindowOf(publication);
  const { swimmer, swims, birth } = profile;
  const best = bestSwim(swims, event, set.course);
  const age = birth ? `Age ${formatAgeRange(ageRangeOn(birth, today))}` : 'Age unknown';
  const lines = [
    best
      ? joinFacts(formatDate(best.date, today), best.meetName, best.unofficial && 'unofficial')
      : `No ${set.course} time yet`,
    fitOf(set, competitorOf(profile), today) !== 'own' && `${age}: for comparison only`,
  ];
  return (
    <Card flush testID={`swimmer-${swimmer.id}`}>
      <ListRow
        first
        title={swimmer.name}
        subtitle={lines.filter(Boolean).join('\n')}
        trailing={best && <Time cs={best.timeCs} variant="figure" />}
      />
      {best &&
        judgeCuts(swims, cuts, window).map((judged) => (
          <CutRow key={judged.cut.level} judged={judged} swimmerId={swimmer.id} publication={publication} />
        ))}
    </Card>
  );
}
