import type { Ranking } from '@swimtrack/api/rankings';
import type { Sex } from '@swimtrack/core/sex';
import { router } from 'expo-router';

export function openLeaderboard(
  { season, course, event, ageGroup, scope, within, swimmerId }: Ranking,
  sex: Sex,
): void {
  router.push({
    pathname: '/swimmers/leaderboard',
    params: { season, course, event, sex, ageGroup, scope, swimmerId, ...(within && { within }) },
  });
}
