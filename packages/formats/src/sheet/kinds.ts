import { timesSheet } from '../times-sheet/times-sheet.ts';
import type { SheetKind } from './table.ts';

/** Tried in order, so a kind with more particular headings comes first. */
export const SHEET_KINDS: SheetKind[] = [timesSheet];
