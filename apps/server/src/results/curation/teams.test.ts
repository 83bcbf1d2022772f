import { afterAll, beforeEach, expect, test } from 'vitest';
import { meet, swim, swimmer, team } from '../../../../../packages/formats/test/sample-meet.ts';
import { importing } from '../../../test/imports.ts';
import { testServer } from '../../../test/server.ts';
import { SEALS } from '../../../test/small-meet.ts';
import { grantTeam, selectCoachedSwimmers } from '../../browse/teams/coach-grants.ts';
import { findTeams, mergeTeams, splitTeam } from './teams.ts';

const server = await testServer({ cleanUp: afterAll });
const data = importing(server);
beforeEach(data.clear);

const NAMES = ['Ada Quill', 'Bea Rowan', 'Cleo Thistle', 'Di Umber'];
const load = (number, club) =>
  data.hy3(meet([team([swimmer(NAMES[number], [swim('100 FR', 6500)])], club)], { name: `Meet ${number}` }));
const teamsOfSwims = async () => (await data.swims()).map((row) => row.team);
const idOf = async (name) => (await findTeams(data, name))[0].id;

test.each([
  ['Tennessee, University of, Knox', 'SE', 'University of Tennessee', 'SE', 1],
  ['Kentucky', 'US', 'University of Kentucky', 'KY', 1],
  ['Lakeside HS', 'PC', 'Lakeside High School', 'PC', 1],
  ['Lake Forest High School', 'PC', 'Lake Park High School', 'PC', 2],
  ['Clovis High School', 'CC', 'Clovis Swim Club', 'CC', 2],
])('under one code, %s (%s) and %s (%s) are %i', async (name, lsc, otherName, otherLsc, count) => {
  await data.inBothOrders(
    () => load(0, { name, lsc }),
    () => load(1, { name: otherName, lsc: otherLsc }),
    async () => expect(new Set(await teamsOfSwims()).size).toBe(count),
  );
});

test('a split by name holds for later files', async () => {
  const [boys, girls] = [{ name: 'Lincoln High' }, { name: 'Lincoln High Girls' }];
  await load(0, boys);
  await load(1, girls);
  const id = await idOf('lincoln');
  await expect(splitTeam(data, id, 'Lakeside')).rejects.toThrow('lists no name Lakeside');
  await splitTeam(data, id, 'lincoln high girls');
  await load(2, boys);
  await load(3, girls);
  expect(await teamsOfSwims()).toEqual([boys, girls, boys, girls].map(({ name }) => name));
});

test('a merge holds for later files and old links, reaches coaches, and can be reversed', async () => {
  await load(0, {});
  await load(1, SEALS);
  const [otters, seals] = [await idOf('otter'), await idOf('seal')];
  const coach = await server.signUp();
  const { id: userId } = await data.db.selectFrom('user').select('id').executeTakeFirst();
  await grantTeam(data.db, userId, seals);
  const coached = async () => (await selectCoachedSwimmers(data.db, userId).execute()).length;

  await mergeTeams(data, otters, seals);
  await load(2, SEALS);
  expect(new Set(await teamsOfSwims())).toEqual(new Set(['Otter Swim Club']));
  expect((await coach.get(`/teams/${seals}`)).body).toMatchObject({ id: otters });
  expect(JSON.parse(await data.exported()).teams).toHaveLength(1);
  expect(await coached()).toBe(3);

  expect(await splitTeam(data, seals)).toBe(seals);
  expect(await teamsOfSwims()).toEqual(['Otter Swim Club', SEALS.name, SEALS.name]);
  expect(await coached()).toBe(2);
  await data.db.deleteFrom('coachGrants').execute();
});
