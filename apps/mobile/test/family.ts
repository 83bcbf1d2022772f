import { mockApi, page } from './mock-api';

const nulls = (...names) => Object.fromEntries(names.map((name) => [name, null]));

export const savedSwimmer = (id, name, more = {}) => ({
  ...{ id, swimmerId: id, name, sex: 'F', birthYear: 2014, ageGroup: '11-12', revision: 1 },
  ...{ addedAt: '2027-01-01T00:00:00.000Z', isPrivate: false, enteredBirthday: '2014-06-01' },
  ...nulls('teamId', 'teamName', 'lsc', 'zone'),
  ...more,
});

export const swimOf = (swimmerId, more = {}) => ({
  ...{ id: `${swimmerId}-swim`, swimmerId, event: '100 FR', course: 'SCY', timeCs: 6520, age: 12 },
  ...{ meetId: 'fall', meetName: 'Fall Classic', meetStartDate: '2026-11-14', date: '2026-11-14' },
  ...{
    dq: false,
    leadOff: false,
    ...nulls('teamId', 'round', 'place', 'splits', 'powerPoints', 'finaPoints'),
  },
  ...more,
});

/** Alone at a meet of that day. */
export const swimOn = (swimmerId, id, date, timeCs) =>
  swimOf(swimmerId, { id, meetId: id, meetName: `Meet ${id}`, meetStartDate: date, date, timeCs });

const SCOPE = { id: 'champs-girls', course: 'SCY', sex: 'F', ageMin: 11, ageMax: 12 };
const CHAMPS = {
  ...{ id: 'champs', name: 'Harbor Champs', type: 'championship', confirmed: true, revision: '1' },
  ...{ courses: ['SCY'], ageBands: [SCOPE], hasRelays: false },
  ...nulls('series', 'shortName', 'season', 'publisher', 'validFrom', 'validTo'),
  ...nulls('meetStart', 'entryDeadline', 'zone', 'lsc', 'note'),
};

/** An account with Ada, who has one swim, and one saved standard. */
export function mockFamily() {
  const ada = savedSwimmer('ada', 'Ada Rungley');
  const times = [{ event: '100 FR', level: 'Qualifying', timeCs: 6489, ceilingCs: null }];
  const saved = {
    ...SCOPE,
    setId: SCOPE.id,
    publicationId: CHAMPS.id,
    name: CHAMPS.name,
    addedAt: ada.addedAt,
  };
  mockApi('get', '/users/me/savedSwimmers', page([ada]));
  mockApi('get', '/swims/ada', page([swimOf('ada')]));
  mockApi('get', '/publications', page([CHAMPS]));
  mockApi('get', '/publications/champs', { ...CHAMPS, sets: [{ ...SCOPE, times }] });
  mockApi('get', '/users/me/savedStandards', page([saved]));
}
