import { expect, test } from 'vitest';
import { readMeets, readText } from '../../test/read.ts';
import { workbook } from '../../test/workbook.ts';

const TWO = [
  { givenName: 'Ada', familyName: 'Quill', sex: 'F', group: 'Senior 2' },
  { givenName: 'Ivo', familyName: 'Gold', sex: 'M', group: 'Bronze' },
];

test.each([
  [
    'a column',
    'Memb. Last Name,Memb. First Name,Gender,Roster Group,Dues\nQuill,Ada,Female,Senior 2,85.00\nGold,Ivo,Male,Bronze,45.00\nTotal,2\n',
  ],
  ['heading rows', 'Name,Age\nSenior 2\nAda Quill (F),14\nBronze\nBoys\nIvo Gold'],
])('groups from %s', async (_, text) => {
  expect((await readText(text)).batches).toMatchObject([{ kind: 'roster', swimmers: TWO }]);
});

test('groups from the names of sheets', async () => {
  const file = workbook({
    'Senior 2': [
      ['Name', 'Sex'],
      ['Quill, Ada', 'F'],
    ],
    Bronze: [
      ['Name', 'Sex'],
      ['Gold, Ivo', 'M'],
    ],
  });
  expect((await readMeets(file)).batches).toMatchObject([{ swimmers: TWO }]);
});

test('birth dates and ids are kept, a repeated row is one swimmer, and the sex may be unknown', async () => {
  const row = 'Ada Quill,3/9/2014,A1B2C3D4E5F607';
  const text = `Name,Birthday,USA Swimming ID\n${row}\n${row}`;
  await expect(readText(text)).rejects.toMatchObject({ question: { option: 'dateOrder' } });
  expect((await readText(text, { dateOrder: 'mdy' })).batches).toMatchObject([
    { swimmers: [{ sex: null, birthDate: '2014-03-09', memberId: 'A1B2C3D4E5F607', group: null }] },
  ]);
});

test('a sheet with times under unknown headings is not a roster', async () => {
  await expect(readText('Name,Sex,Lage,Zeit\nAda Quill,F,50 Free,29.10')).rejects.toMatchObject({
    question: { option: 'columns' },
  });
});
