export const entriesNote = (meetName: string): string =>
  `This is an entries file${meetName && ` for ${meetName}`}, not results: it holds only seed times. Ask the meet host for the results file.`;
