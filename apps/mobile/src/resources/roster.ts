import type { SwimmerToAdd } from '@swimtrack/api/kept-swims';
import { changeRoster, type RosterChange } from '@swimtrack/api/roster';
import { asSavedPrivateSwimmer, listSavedSwimmers, type SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { formatDate } from '@swimtrack/core/calendar';
import { countOf } from '@swimtrack/core/numbers';
import { currentRows, putRows } from '@/sync/collection';
import { joinFacts } from '@/ui/wording';

const changed = (swimmer: SavedSwimmer, { swimmerId: _, birthday, ...details }: RosterChange) => ({
  ...swimmer,
  ...details,
  ...(birthday && { enteredBirthday: birthday }),
});

/** Sets training groups, birthdays and member ids in one write, after adding any new swimmers. */
export async function saveRosterChanges(changes: RosterChange[], newSwimmers: SwimmerToAdd[] = []) {
  const addedAt = new Date().toISOString();
  const rows = new Map(newSwimmers.map((each) => [each.id, asSavedPrivateSwimmer(each.id, each, addedAt)]));
  const saved = new Map(currentRows(listSavedSwimmers).map((swimmer) => [swimmer.id, swimmer]));
  for (const change of changes) {
    const swimmer = rows.get(change.swimmerId) ?? saved.get(change.swimmerId);
    if (swimmer) rows.set(swimmer.id, changed(swimmer, change));
  }
  const all = [...rows.values()];
  if (!all[0]) return;
  await putRows(listSavedSwimmers, all, {
    endpoint: changeRoster,
    input: { body: { newSwimmers, changes } },
    action: `save ${all.length > 1 ? countOf(all.length, 'swimmer') : all[0].name} on the roster`,
    detail: all
      .map(({ name, trainingGroup, enteredBirthday, memberId }) =>
        joinFacts(name, trainingGroup, enteredBirthday && formatDate(enteredBirthday), memberId),
      )
      .join('\n'),
  });
}
