import type { Sex } from '@swimtrack/core/sex';

export interface SavedSwimmerTables {
  savedSwimmers: {
    userId: string;
    swimmerId: string;
    addedAt: string;
    enteredBirthday: string | null;
    memberId: string | null;
    /** Set for a private swimmer, who has no row in `swimmers`. */
    privateName: string | null;
    privateSex: Sex | null;
    /** From here to `seenAge`, what a file said of a private swimmer. */
    teamName: string | null;
    teamCode: string | null;
    lsc: string | null;
    birthYear: number | null;
    seenOn: string | null;
    seenAge: number | null;
    /** Undoing that file removes them again. Cleared once their details are edited. */
    addedByFile: string | null;
    keptRevision: string | null;
    trainingGroup: string | null;
  };
}
