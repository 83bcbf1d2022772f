import type { Sex } from '@swimtrack/core/sex';

export interface SavedSwimmerTables {
  savedSwimmers: {
    userId: string;
    swimmerId: string;
    addedAt: string;
    enteredBirthday: string | null;
    /** Set for a private swimmer, who has no row in `swimmers`. */
    privateName: string | null;
    privateSex: Sex | null;
  };
}
