// What a space should hold, worked out from what its users meant and from nothing in the app or the server.

export class Model {
  swimmers = new Map();
  times = new Map();
  goals = new Map();
  meets = new Map();
  imxGoals = new Map();
  tables = new Map();
  stars = new Map();
  days = new Map();
  swims = new Map();
  /** As "meet swimmer event". */
  entries = new Set();
  #links = new Map();
  #ofSwimmers = [this.times, this.goals, this.imxGoals, this.swims];

  #idOf = (swimmerId) => this.#links.get(swimmerId) ?? swimmerId;

  /** Whether everything that the edit needs is still there. */
  allows({ needs = {} }) {
    return Object.entries(needs).every(([list, id]) =>
      this[list].has(list === 'swimmers' ? this.#idOf(id) : id),
    );
  }

  apply({ kind, list, id, fields, ...edit }) {
    const rows = this[list];
    const key = list === 'swimmers' ? this.#idOf(id) : id;
    const swimmerId = this.#idOf(edit.needs?.swimmers);
    if (kind === 'add')
      rows.set(key, { ...edit.defaults, ...rows.get(key), ...fields, ...(swimmerId && { swimmerId }) });
    if (kind === 'edit') {
      // A linked swimmer goes by the name in their results.
      const { name, ...others } = fields;
      Object.assign(rows.get(key), key === id ? fields : others);
    }
    if (kind === 'remove') this.#remove(list, key);
    if (kind === 'link' && key === id) this.#link(id, edit.to);
    if (kind === 'entry')
      this.entries[edit.isEntered ? 'add' : 'delete'](`${edit.needs.meets} ${swimmerId} ${edit.event}`);
  }

  #remove(list, id) {
    this[list].delete(id);
    for (const entry of this.entries) if (entry.split(' ').includes(id)) this.entries.delete(entry);
    for (const rows of [...this.#ofSwimmers, this.stars])
      for (const [key, row] of rows)
        if ([row.swimmerId, row.meetDayId, row.publicationId].includes(id)) rows.delete(key);
    for (const [from, to] of this.#links) if (to === id) this.#links.delete(from);
  }

  #link(from, { id, name }) {
    const enteredBirthday = this.swimmers.get(id)?.enteredBirthday ?? this.swimmers.get(from).enteredBirthday;
    this.swimmers.set(id, { name, enteredBirthday });
    this.swimmers.delete(from);
    this.#links.set(from, id);
    for (const row of this.#ofSwimmers.flatMap((rows) => [...rows.values()]))
      if (row.swimmerId === from) row.swimmerId = id;
    this.entries = new Set([...this.entries].map((entry) => entry.replace(from, id)));
  }
}
