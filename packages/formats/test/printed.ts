import { swimsOf } from './read.ts';

/** Every swim of some printed meets, also those of swimmers whose sex is unknown. */
export const printedSwims = (meets) =>
  swimsOf(
    meets.map((meet) => ({ ...meet, entrants: [...meet.entrants, ...(meet.entrantsOfUnknownSex ?? [])] })),
  );
