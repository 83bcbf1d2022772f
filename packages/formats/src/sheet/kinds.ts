import { recordsSheet } from '../reference-sheet/records-sheet.ts';
import { standardsSheet } from '../reference-sheet/standards-sheet.ts';
import { rosterSheet } from '../roster-sheet/roster-sheet.ts';
import { timesSheet } from '../times-sheet/times-sheet.ts';
import type { SheetKind } from './table.ts';

/** Tried in order, so a kind with more particular headings comes first. */
export const SHEET_KINDS: SheetKind[] = [recordsSheet, standardsSheet, timesSheet, rosterSheet];
