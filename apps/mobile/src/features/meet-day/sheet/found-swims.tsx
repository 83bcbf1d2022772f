import type { StoredSwim } from '@swimtrack/api/meet-days';
import { eventName } from '@swimtrack/core/event';
import { groupsOf } from '@swimtrack/core/groups';
import { printedNumber, type PlannedSwim } from '@swimtrack/core/meet-day/meet-day';
import type { SwimChanges } from '@swimtrack/core/meet-day/update';
import { placeLine } from '@/parts/meet-day/wording';
import { swimmerName } from '@/resources/swimmers';
import { Tag } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Gradually } from '@/ui/gradually';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { joinFacts } from '@/ui/wording';

interface FoundSwimsProps {
  changes: SwimChanges<StoredSwim> & { swims: PlannedSwim[] };
  /** Marks what is new, which a first sheet has no need to. */
  isUpdate: boolean;
}

/** Each swimmer's swims in a sheet, with what the sheet changes. */
export function FoundSwims({ changes: { swims, added, changed, removed }, isUpdate }: FoundSwimsProps) {
  function tagOf(swim: PlannedSwim) {
    if (removed.some((each) => each === swim)) return <Tag label="No longer listed" tone="warning" />;
    if (added.includes(swim)) return isUpdate && <Tag label="New" tone="success" />;
    const isMoved = changed.some(
      ({ held, now }) =>
        now.swimmerId === swim.swimmerId &&
        now.eventNumber === swim.eventNumber &&
        held.heat !== null &&
        (held.heat !== now.heat || held.lane !== now.lane),
    );
    return isMoved && <Tag label="Moved" tone="accent" />;
  }
  return (
    <Gradually first={4}>
      {groupsOf([...swims, ...removed], ({ swimmerId }) => swimmerId).map((own) => (
        <Section key={own[0].swimmerId} title={swimmerName(own[0].swimmerId)}>
          <Card flush>
            {own.map((swim, index) => (
              <ListRow
                key={index}
                first={index === 0}
                title={eventName(swim.event) + (swim.leg ? `, leg ${swim.leg}` : '')}
                subtitle={joinFacts(
                  printedNumber(swim.eventNumber) && `Event ${swim.eventNumber}`,
                  placeLine({ swim }),
                )}
                trailing={tagOf(swim)}
              />
            ))}
          </Card>
        </Section>
      ))}
    </Gradually>
  );
}
