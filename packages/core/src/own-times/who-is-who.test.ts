import { expect, test } from 'vitest';
import { birthWindow } from '../age.ts';
import { matchPeople, writtenAs } from './who-is-who.ts';

const swimmer = (name, more = {}) => ({
  id: name,
  name,
  sex: 'F',
  birth: birthWindow({ birthDate: '2014-03-14' }),
  teams: ['Otter Swim Club', 'OTTR'],
  ...more,
});
const person = (name, more = {}) => ({ name, sex: 'F', age: 12, team: 'Otter Swim Club', meet: 0, ...more });
const MAYA = swimmer('Maya Quill');

const verdicts = (people, swimmers = [MAYA], answers = []) =>
  matchPeople(people, swimmers, answers, () => '2026-11-14').map(
    ({ person, swimmerId, isSure }) => `${person.name} ${isSure ? 'is' : 'may be'} ${swimmerId}`,
  );

test.each([
  ['MAYA QUÍLL', {}, 'is'],
  ['Maya Rose Quill', {}, 'is'],
  ['Maya Quill', { team: 'Otter Swim C' }, 'is'],
  ['Maya Quill', { team: 'OTTR' }, 'is'],
  ['Maya Quill', { team: 'Unattached' }, 'is'],
  ['Maya Quill', { sex: null }, 'is'],
  ['Maya Quill', { age: null }, 'is'],
  ['Maya Quill', { team: 'Heron Aquatics' }, 'may be'],
  ['Maya Quill', { age: 13 }, 'may be'],
  ['Maya Quill', { birthDate: '2014-05-01' }, 'may be'],
  ['Maya Quill', { age: null, team: null }, 'may be'],
  ['May Quill', {}, 'may be'],
  ['M Quill', {}, 'may be'],
  ['Maya Quil', {}, 'may be'],
  ['Maya Quill-Reed', {}, 'may be'],
  ['Bunny Quill', {}, 'may be'],
  ['Bunny Quill', { team: 'Heron Aquatics' }, null],
  ['Bunny Quill', { age: 13 }, null],
  ['Maya Quill', { age: 15 }, null],
  ['Maya Quill', { sex: 'M' }, null],
  ['Maya Reed', {}, null],
])('%s with %j %s Maya', (name, more, verdict) => {
  expect(verdicts([person(name, more)])).toEqual(verdict ? [`${name} ${verdict} Maya Quill`] : []);
});

test('a member id finds a swimmer under any name', () => {
  const memberId = 'A1B2C3D4E5F607';
  expect(verdicts([person('Bunny Reed', { memberId })], [{ ...MAYA, memberId }])).toEqual([
    'Bunny Reed is Maya Quill',
  ]);
});

test('twins are told apart, and one is not asked about where the other was found', () => {
  const twins = [person('Maya Quill'), person('Mya Quill')];
  expect(verdicts(twins)).toEqual(['Maya Quill is Maya Quill']);
  expect(verdicts(twins.slice(1), [MAYA, swimmer('Mya Quill')])).toEqual(['Mya Quill is Mya Quill']);
  expect(verdicts([person('Mary Ann Quill')], [swimmer('Mary Kate Quill')])).toEqual([
    'Mary Ann Quill may be Mary Kate Quill',
  ]);
});

test('namesakes are both asked about, and the answer settles it', () => {
  const [otter, heron] = [person('Maya Quill'), person('Maya Quill', { team: 'Heron Aquatics' })];
  const byHand = [{ ...MAYA, teams: [] }];
  expect(verdicts([otter, heron], byHand)).toEqual(Array(2).fill('Maya Quill may be Maya Quill'));
  const yes = { swimmerId: MAYA.id, writtenAs: writtenAs(heron), isSame: true };
  expect(matchPeople([otter, heron], byHand, [yes], () => '2026-11-14')).toEqual([
    { person: heron, swimmerId: MAYA.id, isSure: true },
  ]);
});

test('an answer holds in later files, but not for a namesake of another age', () => {
  const answer = (name, isSame) => [{ swimmerId: MAYA.id, writtenAs: writtenAs(person(name)), isSame }];
  expect(verdicts([person('Bunny Reed')], [MAYA], answer('Bunny Reed', true))).toEqual([
    'Bunny Reed is Maya Quill',
  ]);
  expect(verdicts([person('Bunny Reed', { age: 16 })], [MAYA], answer('Bunny Reed', true))).toEqual([]);
  expect(verdicts([person('Maya Quill')], [MAYA], answer('Maya Quill', false))).toEqual([]);
});
