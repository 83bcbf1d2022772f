import type { FileContents } from '@swimtrack/api/files';

/**
 * The screen for each kind of file, which reads it with `WithOpenedFiles`. Files opened together that share a screen
 * arrive there together.
 */
export const DESTINATIONS: Record<FileContents['kind'], string | null> = {
  results: '/swimmers/results',
  entries: '/swimmers/results',

  heatSheet: '/swimmers/heat-sheet',
  psychSheet: '/swimmers/heat-sheet',
  timeline: '/swimmers/heat-sheet',

  standards: '/standards/own',

  events: '/swimmers/event-file',

  roster: '/swimmers/roster-sheet',

  records: '/swimmers/records-sheet',
};
