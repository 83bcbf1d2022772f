import { groupsOf } from '../groups.ts';

export interface GroupMember {
  trainingGroup?: string | null;
}

export const NO_GROUP = 'No group';

export const groupOf = ({ trainingGroup }: GroupMember): string => trainingGroup ?? NO_GROUP;

/** "Gold 2" comes before "Gold 10", and those without a group come last. */
const orderOf = (name: string) =>
  name === NO_GROUP ? '\uffff' : name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(6, '0'));

/** A group exists while someone is in it. */
export const trainingGroups = <Member extends GroupMember>(members: readonly Member[]) =>
  groupsOf(members, groupOf)
    .map((group) => ({ name: groupOf(group[0]), members: group }))
    .sort((a, b) => (orderOf(a.name) < orderOf(b.name) ? -1 : 1));

/** A typed name as the roster already spells it, so that "gold" joins "Gold". Null is no group. */
export function groupNamed(typed: string, known: readonly string[]): string | null {
  const name = typed.trim().replace(/\s+/g, ' ');
  const isSame = (other: string) => other.toLowerCase() === name.toLowerCase();
  return name === '' || isSame(NO_GROUP) ? null : (known.find(isSame) ?? name);
}
