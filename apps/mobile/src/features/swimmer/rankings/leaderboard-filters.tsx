import type { LeaderboardQuery } from '@swimtrack/api/rankings';
import { individualEvents } from '@swimtrack/core/event';
import { AGE_GROUP_NAMES, SCOPE_NAMES, SCOPES } from '@swimtrack/core/ranking';
import { router } from 'expo-router';
import { plainChoices } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { eventChoices } from '@/parts/race-chips';
import { useRankedSwimmer } from '@/resources/rankings';
import { PremiumChip } from './premium-chip';

export function LeaderboardFilters({ query }: { query: LeaderboardQuery }) {
  const swimmer = useRankedSwimmer(query.swimmerId);
  const home = {
    national: undefined,
    zone: swimmer?.zone,
    lsc: swimmer?.lsc,
    team: swimmer?.teamId,
    [query.scope]: query.within,
  };
  const scopes = SCOPES.filter((scope) => scope === 'national' || home[scope]);
  const change = (changes: Partial<LeaderboardQuery>) => router.setParams({ ...changes, from: 'top' });
  return (
    <Row wrap>
      <PremiumChip
        label="Level"
        value={query.scope}
        options={scopes.map((scope) => ({ value: scope, label: SCOPE_NAMES[scope] }))}
        onChange={(scope) => change({ scope, within: home[scope] ?? undefined })}
      />
      <PremiumChip
        label="Age group"
        value={query.ageGroup}
        options={plainChoices(AGE_GROUP_NAMES)}
        onChange={(ageGroup) => change({ ageGroup })}
      />
      <PremiumChip
        label="Event"
        value={query.event}
        options={eventChoices(individualEvents(query.course))}
        onChange={(event) => change({ event })}
      />
    </Row>
  );
}
