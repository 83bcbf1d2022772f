import type { FileContents } from '@swimtrack/api/files';

/**
 * The screen for each kind of file, which reads it with `WithOpenedFiles`. Files opened together that share a screen
 * arrive there together.
 */
export const DESTINATIONS: Record<FileContents['kind'], string | null> = {
  results: null,
  entries: null,

  heatSheet: null,
  psychSheet: null,
  timeline: null,

  standards: null,

  events: null,

  roster: null,

  records: null,
};
