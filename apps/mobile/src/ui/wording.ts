/** "Fall Classic · Nov 14", leaving out what is missing. */
export const joinFacts = (...facts: (string | null | undefined | false)[]): string =>
  facts.filter(Boolean).join(' · ');
