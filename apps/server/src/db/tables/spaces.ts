import type { Sex } from '@swimtrack/core/sex';

// A space has its owner's id, so in every table that a space holds, `userId` is the owner.
export interface SpaceTables {
  /** Here `userId` is the member. */
  spaceMembers: { userId: string; spaceId: string; joinedAt: string };
  /** A space's latest writes. The highest `revision` is the space's. */
  spaceWrites: { userId: string; revision: number; writeId: string | null };
  /** A one-time link into a space, or to a team's birth dates. */
  invites: {
    codeHash: string;
    spaceId: string | null;
    teamId: string | null;
    /** The only address that may use the link, where the operator gave one. */
    forEmail: string | null;
    expiresAt: string;
    usedBy: string | null;
  };
  /** Who a private swimmer became, for the writes of a device that has not heard yet. */
  linkedSwimmers: { userId: string; privateId: string; swimmerId: string };
  relaySwimmers: {
    userId: string;
    id: string;
    name: string;
    sex: Sex;
    age: number | null;
    timesByCourse: string;
  };
}
