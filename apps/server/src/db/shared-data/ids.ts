import { customAlphabet } from 'nanoid';

// Letters and digits only, so that an id never reads as a command line option.
const randomText = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz');

/** Makes random ids that share a prefix, so that rows written together sit together in an index. */
export function idMaker(): () => string {
  const prefix = randomText(6);
  return () => prefix + randomText(10);
}

/** Makes ids that count up from a random start, for rows so many that the order of writing matters. */
export function serialIdMaker(): () => string {
  const prefix = randomText(11);
  let count = 36 ** 3;
  return () => prefix + (count++).toString(36);
}
