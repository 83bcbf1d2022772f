const MEET_WORDS =
  /\b(silver|gold|bronze|futures|sectionals|regionals|districts?|divisionals|conference|league|zones|state)\b/gi;

/** What families call a meet, as in "made State", where its title has just one such word. */
export function shortNameOf(title: string): string | null {
  const [word, ...others] = new Set(
    title
      .toLowerCase()
      .replace(/\bzone\b/g, 'zones')
      .match(MEET_WORDS),
  );
  return word && others.length === 0 ? word.charAt(0).toUpperCase() + word.slice(1) : null;
}
