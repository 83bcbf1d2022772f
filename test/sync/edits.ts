import { randomUUID } from 'node:crypto';
import { listMeetEntries } from '@swimtrack/api/coach';
import { timeGoals } from '@swimtrack/api/goals';
import { listOwnTimes } from '@swimtrack/api/own-times';
import { listSavedSwimmers } from '@swimtrack/api/saved-swimmers';
import { listMeetPlans } from '@swimtrack/api/season';
import { SEASON_EDITS, SEASON_LISTS } from './season-edits.ts';

export const LISTS = {
  swimmers: listSavedSwimmers,
  times: listOwnTimes,
  goals: timeGoals.list,
  meets: listMeetPlans,
  entries: listMeetEntries,
  ...SEASON_LISTS,
};

export const IMPORTED = ['ada', 'bea'].map((id) => ({
  id,
  name: `${id} Imported`,
  sex: 'F',
  birthYear: 2014,
}));
export const PUBLICATION = 'champs';

const EVENTS = ['50 FR', '100 FR', '100 BK'];
const day = (month, n) => `${month}-${10 + (n % 18)}`;

/**
 * Each thing that a user can do, to the rows that their device shows. It gives what the user means, in the model's
 * terms, and a `run` that does it through the app; or nothing, if the screen has nothing to do it to.
 */
export const EDITS = {
  ...SEASON_EDITS,

  addPrivate({ app, n }) {
    const [id, name, birthday] = [randomUUID(), `Swimmer ${n}`, day('2014-03', n)];
    const run = () => app.savePrivateSwimmer(id, { name, sex: 'F', birthday });
    return { kind: 'add', list: 'swimmers', id, fields: { name, enteredBirthday: birthday }, run };
  },

  saveImported({ app, n, shown }) {
    const swimmer = IMPORTED[n % 2];
    if (shown.swimmers.some(({ id }) => id === swimmer.id)) return;
    const defaults = { name: swimmer.name, enteredBirthday: null };
    return {
      kind: 'add',
      list: 'swimmers',
      id: swimmer.id,
      defaults,
      run: () => app.addSavedSwimmer(swimmer),
    };
  },

  editSwimmer({ app, n, swimmer }) {
    if (!swimmer) return;
    const birthday = day('2014-04', n);
    const isRename = swimmer.isPrivate && n % 2 === 0;
    const fields = isRename ? { name: `Renamed ${n}` } : { enteredBirthday: birthday };
    const details = {
      name: swimmer.name,
      sex: 'F',
      birthday: swimmer.enteredBirthday,
      ...(isRename ? fields : { birthday }),
    };
    const run = () =>
      swimmer.isPrivate ? app.editSwimmerDetails(swimmer, details) : app.saveBirthday(swimmer, birthday);
    return {
      kind: 'edit',
      list: 'swimmers',
      id: swimmer.id,
      fields,
      before: swimmer,
      needs: { swimmers: swimmer.id },
      run,
    };
  },

  link({ app, n, swimmer }) {
    const to = IMPORTED[n % 2];
    const run = () => app.linkSwimmer(swimmer.id, to.id);
    if (swimmer?.isPrivate) return { kind: 'link', list: 'swimmers', id: swimmer.id, to, run };
  },

  deleteSwimmer: ({ app, swimmer }) =>
    swimmer && {
      kind: 'remove',
      list: 'swimmers',
      id: swimmer.id,
      run: () => app.removeSavedSwimmer(swimmer),
    },

  addTime({ app, n, swimmer }) {
    const [id, fields] = [randomUUID(), { timeCs: 7000 + n, meetName: null }];
    const run = () =>
      app.saveTimes(swimmer.id, [{ id, event: '100 FR', course: 'SCY', date: '2026-12-05', ...fields }]);
    return swimmer && { kind: 'add', list: 'times', id, fields, needs: { swimmers: swimmer.id }, run };
  },

  editTime({ app, n, time }) {
    const fields = n % 2 ? { timeCs: 8000 + n } : { meetName: `Meet ${n}` };
    const run = () => app.editTime(time, { ...time, ...fields });
    return (
      time && {
        kind: 'edit',
        list: 'times',
        id: time.id,
        fields,
        before: time,
        needs: { times: time.id },
        run,
      }
    );
  },

  deleteTime: ({ app, time }) =>
    time && { kind: 'remove', list: 'times', id: time.id, run: () => app.deleteTime(time) },

  addGoal({ app, n, swimmer }) {
    const [id, fields] = [randomUUID(), { targetCs: 3000 + n, archived: false }];
    const terms = {
      event: '50 FR',
      course: 'SCY',
      source: 'manual',
      baselineCs: 5000,
      baselineDate: '2026-12-05',
    };
    const run = () => app.addGoal({ id, swimmerId: swimmer.id, ...terms, ...fields });
    return swimmer && { kind: 'add', list: 'goals', id, fields, needs: { swimmers: swimmer.id }, run };
  },

  editGoal({ app, n, goal }) {
    if (!goal) return;
    const fields = n % 2 ? { targetCs: 2000 + n } : { archived: !goal.archived };
    const run = () =>
      n % 2 ? app.changeTarget({ ...goal, ...fields }) : app.setArchived(goal, fields.archived);
    return { kind: 'edit', list: 'goals', id: goal.id, fields, needs: { goals: goal.id }, run };
  },

  deleteGoal: ({ app, goal }) =>
    goal && { kind: 'remove', list: 'goals', id: goal.id, run: () => app.deleteGoal(goal) },

  addMeet({ app, shown }) {
    // Two devices that aim for the same cuts give the meet the same id.
    const id = shown.meets.some((meet) => meet.id === PUBLICATION) ? randomUUID() : PUBLICATION;
    const blank = { ...app.blankMeetPlan(PUBLICATION), id };
    return {
      kind: 'add',
      list: 'meets',
      id,
      defaults: { name: null, firstDay: null },
      run: () => app.saveMeet('Champs', blank, blank),
    };
  },

  editMeet({ app, n, meet }) {
    const fields = n % 2 ? { name: `Champs ${n}` } : { firstDay: day('2027-03', n) };
    const run = () => app.saveMeet('Champs', meet, { ...meet, ...fields });
    return (
      meet && {
        kind: 'edit',
        list: 'meets',
        id: meet.id,
        fields,
        before: meet,
        needs: { meets: meet.id },
        run,
      }
    );
  },

  deleteMeet: ({ app, meet }) =>
    meet && {
      kind: 'remove',
      list: 'meets',
      id: meet.id,
      run: () => app.stopAimingFor({ ...meet, savedSetIds: [] }),
    },

  toggleEntry({ app, n, shown, meet, swimmer }) {
    if (!meet || !swimmer) return;
    const event = EVENTS[n % EVENTS.length];
    const held =
      shown.entries.find(({ planId, swimmerId }) => planId === meet.id && swimmerId === swimmer.id)?.events ??
      [];
    const isEntered = !held.includes(event);
    const events = isEntered ? [...held, event] : held.filter((each) => each !== event);
    const run = () =>
      app.saveEntries({ planId: meet.id, meetName: 'Champs' }, [{ swimmerId: swimmer.id, events }]);
    return {
      kind: 'entry',
      list: 'entries',
      event,
      isEntered,
      needs: { meets: meet.id, swimmers: swimmer.id },
      run,
    };
  },
};
