import type { MeetStanding } from '@swimtrack/core/season-planning/suggestions';
import type { PlannedMeet } from '@/resources/target-meets';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { aimFor } from './aim-for';
import { meetLine } from './meet-summary';

interface SuggestedMeetsProps {
  suggestions: readonly MeetStanding[];
  swimmerId: string;
  planned: readonly PlannedMeet[];
}

/** A tap on one makes it a target meet. */
export function SuggestedMeets({ suggestions, swimmerId, planned }: SuggestedMeetsProps) {
  return (
    <Card flush>
      {suggestions.map(({ meet, events }, index) => (
        <ListRow
          key={meet.publication.id}
          first={index === 0}
          title={meet.name}
          subtitle={meetLine(events)}
          onPress={() => aimFor(swimmerId, meet.publication, planned)}
        />
      ))}
    </Card>
  );
}
