import { groupsOf } from '../groups.ts';
import type { NewsSwim } from '../news/changes.ts';
import { isSameTeam, isUnattached } from '../own-times/who-is-who.ts';
import type { Competitor } from '../standards/competitor.ts';

export interface ClubSwim extends NewsSwim {
  meetName: string;
  meetStartDate: string;
  /** An imported swim has the team's id, and a swim from a file its name. */
  teamId?: string | null;
  teamName?: string | null;
}

export interface ClubSwimmer<S extends ClubSwim = ClubSwim> extends Competitor<S> {
  id: string;
  name: string;
  trainingGroup?: string | null;
  teamId?: string | null;
  teamName?: string | null;
  teamCode?: string | null;
}

export interface Club {
  name: string;
  /** A time swum for another team, or unattached, is no record of this one. */
  wasSwumFor: (swim: ClubSwim, swimmer: ClubSwimmer) => boolean;
}

const teamOf = ({ teamName, swims }: ClubSwimmer) =>
  teamName ?? swims.find((swim) => swim.teamName)?.teamName ?? '';

/** The team that most of the swimmers belong to. Null where no file or result names one. */
export function clubOf(swimmers: readonly ClubSwimmer[]): Club | null {
  const attached = swimmers.filter((swimmer) => teamOf(swimmer) !== '' && !isUnattached(teamOf(swimmer)));
  const [largest] = groupsOf(attached, teamOf).sort((a, b) => b.length - a.length);
  if (!largest) return null;
  const name = teamOf(largest[0]);
  const names = [...new Set([name, ...largest.flatMap(({ teamCode }) => teamCode ?? [])])];
  const answers = new Map<string, boolean>();
  function isClub(team: string) {
    const answer = answers.get(team) ?? names.some((own) => isSameTeam(own, team));
    answers.set(team, answer);
    return answer;
  }
  const ids = new Set(attached.filter((swimmer) => isClub(teamOf(swimmer))).map(({ teamId }) => teamId));
  return {
    name,
    wasSwumFor: (swim, swimmer) =>
      swim.teamId ? ids.has(swim.teamId) : isClub(swim.teamName ?? swimmer.teamName ?? name),
  };
}
