import type { Sex } from '../sex.ts';

export const SCHOOL_YEAR = /^(FR|SO|JR|SR|GR|5Y|Fr|So|Jr|Sr)$/;
/** In a mixed event, a letter before the age gives the sex: "W12". */
export const AGE = /^([WFGMB])?(\d\d?)$/;
export const SEX_LETTERS: Record<string, Sex> = { W: 'F', F: 'F', G: 'F', M: 'M', B: 'M' };

/** Without the star of a visiting swimmer, or a para swimmer's classes, such as "S9/SB8". */
export const bareName = (printed: string): string => printed.replace(/^\*|[ ,/]+S[BM]?\d\d?\b/gi, '');
