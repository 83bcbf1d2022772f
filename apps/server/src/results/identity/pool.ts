import type { Database } from '../../db/database.ts';
import type { EntrantRow } from './entrant.ts';

export const LOOKUP_KEYS = ['nameKey', 'birthKey', 'idKey'] as const;

/** The entrants that a roster has read or made, by id, by swimmer and by lookup key. */
export class Pool {
  readonly #byId = new Map<string, EntrantRow>();
  readonly #bySwimmer = new Map<string, EntrantRow[]>();
  readonly #byKey = new Map<string, EntrantRow[]>();

  get(id: string) {
    return this.#byId.get(id);
  }

  of(swimmerId: string): EntrantRow[] {
    return this.#bySwimmer.get(swimmerId) ?? [];
  }

  add(entrant: EntrantRow) {
    if (this.#byId.has(entrant.id)) return;
    this.#byId.set(entrant.id, entrant);
    addTo(this.#bySwimmer, entrant.swimmerId, entrant);
    for (const key of LOOKUP_KEYS) if (entrant[key]) addTo(this.#byKey, entrant[key], entrant);
  }

  /** The swimmers who share a lookup key with the entrant. */
  swimmersLike(entrant: EntrantRow): string[] {
    const like = LOOKUP_KEYS.flatMap((key) => this.#byKey.get(entrant[key] ?? '') ?? []);
    return [...new Set(like.map(({ swimmerId }) => swimmerId))];
  }

  move(fromId: string, toId: string) {
    for (const entrant of this.of(fromId)) {
      entrant.swimmerId = toId;
      addTo(this.#bySwimmer, toId, entrant);
    }
    this.#bySwimmer.delete(fromId);
  }

  /** Takes note that some of a swimmer's entrants are now someone else. */
  moveSome(fromId: string, moves: Map<string, string>) {
    const entrants = this.of(fromId);
    this.#bySwimmer.delete(fromId);
    for (const entrant of entrants) {
      entrant.swimmerId = moves.get(entrant.id) ?? fromId;
      addTo(this.#bySwimmer, entrant.swimmerId, entrant);
    }
  }

  async loadIds({ db, engine }: Database, ids: string[]) {
    const missing = ids.filter((id) => !this.#byId.has(id));
    if (missing.length === 0) return;
    for (const row of await db.selectFrom('entrants').selectAll().where(engine.isIn('id', missing)).execute())
      this.add(row);
  }

  /** Reads all the entrants of every swimmer who may be one of these, and of the `others`. */
  async loadLike({ db, engine }: Database, entrants: EntrantRow[], others: string[]) {
    const sharing = (key: (typeof LOOKUP_KEYS)[number]) =>
      db
        .selectFrom('entrants')
        .select('swimmerId')
        .where(engine.isIn(key, new Set(entrants.flatMap((entrant) => entrant[key] ?? []))));
    const like = await sharing('nameKey').union(sharing('birthKey')).union(sharing('idKey')).execute();
    const swimmerIds = [...like.map(({ swimmerId }) => swimmerId), ...others];
    const rows = await db
      .selectFrom('entrants')
      .selectAll()
      .where(engine.isIn('swimmerId', swimmerIds))
      .orderBy('id')
      .execute();
    for (const row of rows) this.add(row);
  }
}

export function addTo<T>(index: Map<string, T[]>, key: string, item: T) {
  const list = index.get(key);
  if (list) list.push(item);
  else index.set(key, [item]);
}
