export const ENTRIES_NOTE =
  'This is an entries file, not results: it holds only seed times. Ask the meet host for the results file.';
