import { CUT_OFF } from '@swimtrack/core/own-cuts/limits';

const CEILING = /\b(ceiling|((no|not) )?faster than|(no|not) faster|de-?qual\w*|nft|too fast)\b/i;
const FILLER = /\b(times?|cuts?|standards?|(no|not) slower than|(?<=\S )slower than)\b/gi;
const LETTER_LEVEL = /^(a{1,4}|bb?|b\+|c)( min)?$/i;

/** A whole heading that names a level, or the plain cut, or a too-fast limit. */
export const LEVEL_HEADING =
  /^(cut.?offs?|cut times?|((no|not) )?(faster|slower) than|too fast|ceiling|de-?qual\w*|nft|qt|(a{1,4}|bb?|b\+|c)( min)?|(bonus|provisional|consideration|automatic|qualifying|silver|gold)( (times?|cuts?|standards?))?)$/i;

/** Heads the cuts ("slower than this misses") or the too-fast limits ("must be slower than"). */
export const SLOWER_THAN = 'Slower Than';

const LEVEL_SPELLINGS: [string, RegExp][] = [
  ['Bonus', /\bbonus\b/i],
  ['Provisional', /\bprovisional\b/i],
  ['Qualifying', /^(q|qt|qual|qualifier|qualifying|qualification|qual\.)$/i],
  ['Automatic', /^auto(matic)?$/i],
  ['Consideration', /^consider(ation)?$/i],
  [CUT_OFF, /^(cut.?|-)?offs?$/i],
  [SLOWER_THAN, /^slower than$/i],
  ['Silver', /^silver$/i],
  ['Gold', /^gold$/i],
];

export interface LevelWords {
  /** Empty where none is named. */
  level: string;
  /** Whether the level is one that tables of cuts commonly have. */
  isUsual: boolean;
  isCeiling: boolean;
}

/** Reads a level in the spelling that the rules know, so that "bonus cut" is never taken for qualification. */
export function readLevel(text: string): LevelWords {
  const words = text.replace(FILLER, '').replace(CEILING, '').trim();
  const usual =
    LEVEL_SPELLINGS.find(([, spelling]) => spelling.test(words))?.[0] ??
    LETTER_LEVEL.exec(words)?.[1]?.toUpperCase();
  return {
    level: usual ?? words,
    isUsual: usual !== undefined || words === '',
    isCeiling: CEILING.test(text),
  };
}
