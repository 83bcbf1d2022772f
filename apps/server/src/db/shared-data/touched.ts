import type { AnyRow } from '../engine.ts';
import type { Row, Tables } from '../tables.ts';
import type { Difference } from './difference.ts';

/** What a transaction has written that other data is derived from. */
export class Touched {
  readonly addedSwims: Row<'swims'>[] = [];
  /** Every swimmer whose row is to be worked out anew. */
  readonly swimmers = new Set<string>();
  /** Those of whom the API shows something new, whether or not their row changes. */
  readonly revised = new Set<string>();
  /** Those whose swims changed other than by additions. */
  readonly rebuilt = new Set<string>();
  /** Those whose age at each swim may have changed. */
  readonly reaged = new Set<string>();
  /** New swimmers who start out hidden. */
  readonly hidden = new Set<string>();
  readonly changedMeets = new Set<string>();
  readonly changedTeams = new Set<string>();
  readonly renamedTeams = new Set<string>();

  revise(swimmerId: string) {
    this.swimmers.add(swimmerId);
    this.revised.add(swimmerId);
  }

  rebuild(swimmerId: string) {
    this.revise(swimmerId);
    this.rebuilt.add(swimmerId);
  }

  note(table: keyof Tables, { added, changed, removed }: Difference) {
    const replaced = [...changed.flatMap(({ before, after }) => [before, after]), ...removed];
    const swimmersOf = (rows: AnyRow[]) =>
      rows.map((row) => row.swimmerId).filter((id) => typeof id === 'string');
    if (table === 'meets') {
      for (const { after } of changed) this.changedMeets.add(String(after.id));
    } else if (table === 'teams') {
      for (const { before, after } of changed) {
        this.changedTeams.add(String(after.id));
        if (before.name !== after.name) this.renamedTeams.add(String(after.id));
      }
    } else if (table === 'entrants') {
      for (const id of swimmersOf([...added, ...replaced])) this.swimmers.add(id);
    } else if (table === 'swims') {
      for (const swim of added) this.addedSwims.push(swim as Row<'swims'>);
      for (const id of swimmersOf(added)) this.revise(id);
      for (const id of swimmersOf(replaced)) this.rebuild(id);
    } else {
      for (const id of swimmersOf([...added, ...replaced])) this.revise(id);
    }
  }
}
