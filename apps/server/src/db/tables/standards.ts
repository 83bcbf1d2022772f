import type { OwnCuts } from '@swimtrack/core/own-cuts/publication';
import type { PublicationFacts, StandardSet } from '@swimtrack/core/standards/publication';

/** 1 for a row of the bundled data. A row that the operator imported or changed is theirs. */
export type Origin = { bundled: number };

export interface StandardTables {
  publications: Omit<PublicationFacts, 'confirmed' | 'isOwn'> & Origin & { confirmed: number };
  standardSets: Omit<StandardSet, 'times'> &
    Origin & {
      publicationId: string;
      /** JSON, since a set's times are only ever read together. */
      times: string;
      timesDigest: string;
      hasRelays: number;
    };
  savedStandards: { userId: string; setId: string; addedAt: string };
  /** `times` is JSON, with a version. */
  ownStandards: Omit<OwnCuts, 'confirmed' | 'times'> & {
    userId: string;
    confirmed: number;
    times: string;
    timeCount: number;
  };
  loadedBundle: { digest: string };
}
