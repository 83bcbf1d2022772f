import { randomUUID } from 'node:crypto';
import { imxGoals } from '@swimtrack/api/goals';
import { meetDays, meetSwims } from '@swimtrack/api/meet-days';
import { listOwnStandards } from '@swimtrack/api/own-standards';
import { listSavedStandards } from '@swimtrack/api/standards';
import { ownPublication } from '@swimtrack/core/own-cuts/publication';

export const SEASON_LISTS = {
  imxGoals: imxGoals.list,
  tables: listOwnStandards,
  stars: listSavedStandards,
  days: meetDays.list,
  swims: meetSwims.list,
};

const DAY = '2026-12-05';
const GIRLS = { sex: 'F', ageMin: 11, ageMax: 12, course: 'SCY', level: 'Qualifying' };
const IMX = {
  ...{ season: '2026-2027', course: 'SCY', age: 12, baselineScore: 0 },
  neededTimes: { '500 FR': 33000, '100 BK': 6500, '100 BR': 7200, '100 FL': 6300, '200 IM': 13800 },
};

/** The model takes each of a table's times for a field, named by its event. */
export const withTimesAsFields = (row) => ({
  ...row,
  ...Object.fromEntries(row.times?.map(({ event, timeCs }) => [event, timeCs]) ?? []),
});

const editOf = (list, row, fields, run) => ({
  ...{ kind: 'edit', list, id: row.id, fields, run },
  ...{ before: withTimesAsFields(row), needs: { [list]: row.id } },
});
const removalOf = (list, row, remove) => row && { kind: 'remove', list, id: row.id, run: () => remove(row) };

/** More of `EDITS`: IMX goals, own cuts and their stars, and a meet day's swims and results. */
export const SEASON_EDITS = {
  addImxGoal({ app, n, swimmer }) {
    const [id, fields] = [randomUUID(), { targetScore: 1000 + n, archived: false }];
    const run = () => app.addGoal({ id, swimmerId: swimmer.id, ...IMX, ...fields });
    return swimmer && { kind: 'add', list: 'imxGoals', id, fields, needs: { swimmers: swimmer.id }, run };
  },

  editImxGoal({ app, n, imxGoal: goal }) {
    if (!goal) return;
    const fields = n % 2 ? { targetScore: 1700 + n } : { archived: !goal.archived };
    return editOf('imxGoals', goal, fields, () =>
      n % 2 ? app.changeTarget({ ...goal, ...fields }) : app.setArchived(goal, fields.archived),
    );
  },

  deleteImxGoal: ({ app, imxGoal }) => removalOf('imxGoals', imxGoal, app.deleteGoal),

  addTable({ app, n }) {
    const [id, name] = [randomUUID(), `State ${n}`];
    const times = [
      { ...GIRLS, event: '50 FR', timeCs: 2900 },
      { ...GIRLS, event: '50 BK', timeCs: 3300 },
    ];
    const fields = { name, '50 FR': 2900, '50 BK': 3300 };
    return { kind: 'add', list: 'tables', id, fields, run: () => app.saveOwnCuts(id, { name, times }) };
  },

  editTable({ app, n, table }) {
    if (!table) return;
    const field = ['name', '50 FR', '50 BK'][n % 3];
    const fields = { [field]: field === 'name' ? `Zones ${n}` : 3400 + n };
    const times = table.times.map((cut) => ({ ...cut, timeCs: fields[cut.event] ?? cut.timeCs }));
    return editOf('tables', table, fields, () =>
      app.editOwnCuts(table, { ...table, name: fields.name ?? table.name, times }),
    );
  },

  deleteTable: ({ app, table }) => removalOf('tables', table, app.deleteOwnCuts),

  toggleStar({ app, shown, table }) {
    if (!table) return;
    const publication = ownPublication(table);
    const [set] = publication.sets;
    if (shown.stars.some(({ id }) => id === set.id))
      return removalOf('stars', set, ({ id }) => app.unsaveSet(id));
    const [fields, needs] = [{ publicationId: table.id }, { tables: table.id }];
    return {
      kind: 'add',
      list: 'stars',
      id: set.id,
      fields,
      needs,
      run: () => app.saveSet(publication, set),
    };
  },

  addDay({ app, n }) {
    const [id, fields] = [randomUUID(), { name: `Invite ${n}`, firstDay: DAY, lastDay: DAY, course: 'SCY' }];
    return { kind: 'add', list: 'days', id, fields, run: () => app.meetDayWrites.add({ id, ...fields }) };
  },

  deleteDay: ({ app, day }) => removalOf('days', day, app.meetDayWrites.remove),

  addSwim({ app, day, swimmer }) {
    if (!day || !swimmer) return;
    const [id, fields] = [
      randomUUID(),
      { meetDayId: day.id, event: '100 FR', heat: 1, lane: 4, outcome: null },
    ];
    const run = () => app.swimWrites.add({ id, swimmerId: swimmer.id, ...fields });
    return { kind: 'add', list: 'swims', id, fields, needs: { days: day.id, swimmers: swimmer.id }, run };
  },

  editSwim({ app, n, swim }) {
    const fields = n % 2 ? { heat: 2 + n } : { lane: n % 10 };
    return swim && editOf('swims', swim, fields, () => app.swimWrites.edit(swim, fields));
  },

  typeResult({ app, n, shown, swim }) {
    const day = shown.days.find(({ id }) => id === swim?.meetDayId);
    if (!day) return;
    const typed = shown.times.find(({ id }) => id === swim.id);
    const timeCs = 6000 + n;
    const run = () => app.saveResult({ swim, date: DAY }, day, { timeCs, dq: false }, DAY, typed);
    if (typed) return editOf('times', typed, { timeCs }, run);
    const fields = { timeCs, meetName: day.name };
    return { kind: 'add', list: 'times', id: swim.id, fields, needs: { swimmers: swim.swimmerId }, run };
  },
};
