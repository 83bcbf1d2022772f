import { expect, test } from 'vitest';
import { importing } from '../../../../test/imports.ts';
import { testServer } from '../../../../test/server.ts';

test('a swimmer is found by any name that a file gave', async () => {
  const server = await testServer();
  const sheet = (first, more, date) =>
    importing(server).file(
      `First name,Last name,Preferred name,Middle name,Sex,Birth date,Team,Event,Course,Time,Date,Meet\n` +
        `${first},Doe,${more},F,2014-03-14,Seals,100 Free,SCY,1:05.20,${date},Meet ${date}`,
      { source: `${date}.csv` },
    );
  await sheet('Margaret Rose', ',', '2026-10-03');
  await sheet('Margaret', 'Daisy,Ivy', '2026-11-14');
  const parent = await server.signUp();
  const search = async (q) => (await parent.get(`/swimmers?q=${q}`)).body;
  for (const q of ['daisy', 'daisy doe', 'rose doe', 'ivy doe', 'margaret rose doe', 'margaret ann doe'])
    expect((await search(q)).items, q).toMatchObject([{ name: 'Margaret Doe' }]);
  expect((await search('a b c d e f g h i')).error.message).toMatch(/^That is too long for a name/);
});
