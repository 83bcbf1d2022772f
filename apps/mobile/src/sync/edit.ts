export interface Row {
  id: string;
}

/** Values to add to, and take from, a field that holds a set. `blank` stands in for a row that is not there yet. */
export interface SetChange<R extends Row = Row> {
  blank: R;
  add: string[];
  remove: string[];
}

/** Items to put in, and take from, a field that holds a list of objects. The fields in `key` tell one from another. */
export interface ItemChange {
  field: string;
  key: readonly string[];
  put: object[];
  remove: object[];
}

/** What the user did to a list. It is stored with each unsent write, and laid over the list until that is sent. */
export type Edit =
  | { kind: 'put'; rows: Row[] }
  | { kind: 'patch'; id: string; fields: object; items?: ItemChange }
  | { kind: 'set'; field: string; changes: SetChange[] }
  | { kind: 'remove'; ids: string[] };

function put<R extends Row>(rows: R[], added: R[]): R[] {
  return [...new Map([...rows, ...added].map((row) => [row.id, row])).values()];
}

function changeSets<R extends Row>(rows: R[], field: string, changes: SetChange[]): R[] {
  const held = new Map(rows.map((row) => [row.id, row]));
  const changed = changes.map(({ blank, add, remove }) => {
    const row = held.get(blank.id) ?? (blank as R);
    const kept = (row[field as keyof R] as string[]).filter((value) => !remove.includes(value));
    return { ...row, [field]: [...new Set([...kept, ...add])] };
  });
  return put(rows, changed);
}

function changeItems<R extends Row>(row: R, change: ItemChange | undefined): R {
  if (!change) return row;
  const keyOf = (item: object) => JSON.stringify(change.key.map((name) => item[name as keyof object]));
  const items = new Map((row[change.field as keyof R] as object[]).map((item) => [keyOf(item), item]));
  for (const item of change.remove) items.delete(keyOf(item));
  for (const item of change.put) items.set(keyOf(item), item);
  return { ...row, [change.field]: [...items.values()] };
}

export function applyEdit<R extends Row>(rows: R[], edit: Edit): R[] {
  switch (edit.kind) {
    case 'put':
      return put(rows, edit.rows as R[]);
    case 'patch':
      return rows.map((row) =>
        row.id === edit.id ? changeItems({ ...row, ...edit.fields }, edit.items) : row,
      );
    case 'set':
      return changeSets(rows, edit.field, edit.changes);
    case 'remove': {
      const removed = new Set(edit.ids);
      return rows.filter(({ id }) => !removed.has(id));
    }
  }
}

/** The fields of `after` that differ from `before`: what a form's user really changed. */
export const changedFields = <Fields extends object>(
  before: NoInfer<Partial<Fields>>,
  after: Fields,
): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Fields]),
    ),
  ) as Partial<Fields>;
