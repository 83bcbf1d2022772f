import { lscName } from '@swimtrack/core/lsc';
import type { Scope } from '@swimtrack/core/ranking';

/** The name of the zone, LSC or team that a list is kept within. */
export function withinName(scope: Scope, within: string | null, teamName: string | null): string | null {
  if (scope === 'national' || within === null) return null;
  return { zone: within, lsc: lscName(within), team: teamName }[scope];
}
