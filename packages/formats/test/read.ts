import { readFile } from '../src/read-file.ts';

/** Reads a path or bytes, and walks its batches. */
export async function readMeets(file, options = {}) {
  const reading = await readFile(file, options);
  const batches = await Array.fromAsync(reading.batches());
  return {
    ...reading,
    batches,
    meets: batches.flatMap((batch) => (batch.kind === 'meet' ? [batch.meet] : [])),
  };
}

export const readText = (text, options = {}) => readMeets(Buffer.from(text), options);

/** Every swim of some meets, each with its swimmer, team and meet. */
export const swimsOf = (meets) =>
  meets.flatMap((meet) =>
    meet.entrants.flatMap((entrant) =>
      entrant.swims.map((swim) => ({
        ...swim,
        entrant,
        swimmer: `${entrant.givenName} ${entrant.familyName}`,
        written: [entrant.givenName, entrant.middleInitial, entrant.familyName].join(),
        team: entrant.team?.code ?? entrant.team?.name ?? null,
        meet: meet.name,
      })),
    ),
  );
