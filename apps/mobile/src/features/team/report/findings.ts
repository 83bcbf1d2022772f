import { recordsBroken, swimmerReport } from '@swimtrack/core/club/meet-report';
import type { ClubMeet } from '@swimtrack/core/club/meets';
import { remember } from '@swimtrack/core/standards/remember';
import { yardsticksOf, type Yardsticks } from '@/resources/yardsticks';
import type { ClubSources } from '../club/board-sources';
import type { RosterSwimmer } from '../club/club-swimmers';

// Each is worked out once for its data, by the report or ahead of it.

export const swimmerReportAt = remember((meet: ClubMeet) =>
  remember((yardsticks: Yardsticks) =>
    remember((swimmer: RosterSwimmer) => swimmerReport(swimmer, meet, yardsticksOf(yardsticks, swimmer.id))),
  ),
);

export const recordsBrokenAt = remember((meet: ClubMeet) =>
  remember((sources: ClubSources) => recordsBroken(sources, meet)),
);
