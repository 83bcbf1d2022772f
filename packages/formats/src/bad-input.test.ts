import * as fc from 'fast-check';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test, vi } from 'vitest';
import { feed } from '@swimtrack/api/feed/feed';
import { hy3File } from '../test/hy3.ts';
import { lenexFile } from '../test/lenex.ts';
import { readMeets, swimsOf } from '../test/read.ts';
import { SAMPLE_MEET } from '../test/sample-meet.ts';
import { sdifFile } from '../test/sdif.ts';
import { dateCell, timeCell, workbook } from '../test/workbook.ts';
import { LIMITS } from './limits.ts';
import { ReadError } from './read-error.ts';

const HEADER = ['Name', 'Sex', 'DOB', 'Member ID', 'Event', 'Time', 'Date'];
const ROW = ['Zoë Marsh', 'F', '2014-03-09', 'A1B2C3D4E5F607', '100 FR SCY', '1:05.20', '10/17/2026'];
const SECRETS = /2014-03-09|03092014|A1B2C3D4E5F6/;
const SHEET = 'xl/worksheets/sheet1.xml';

const hy3 = hy3File(SAMPLE_MEET);
const xlsx = await workbook({
  Times: [HEADER, [...ROW.slice(0, 5), timeCell(6520), dateCell('2026-10-17')]],
});
const sheetXml = strFromU8(unzipSync(xlsx)[SHEET]);
const withSheet = (xml) => zipSync({ ...unzipSync(xlsx), [SHEET]: Buffer.from(xml) }, { level: 0 });

function declaringSize(zip, size) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

test.each(
  [
    ['nothing', '', /empty/],
    ['blank lines', '\n \n', /empty/],
    ['a PDF', '%PDF-1.7', /PDF/],
    ['a web page', '<!DOCTYPE html><html>', /web page/],
    ['other XML', '<?xml version="1.0"?><rss/>', /not Lenex/],
    ['a picture', '\x89PNG\r\n\0\0\0', /not a supported format/],
    ['the start of an old workbook', Buffer.from('d0cf11e0a1b11ae10000', 'hex'), /damaged workbook/],
    [
      'a link over a whole sheet',
      withSheet(
        sheetXml.replace('</sheetData>', '$&<hyperlinks><hyperlink ref="A1:XFD1048576"/></hyperlinks>'),
      ),
      /number of cells/,
    ],
    ['a header alone', HEADER.join(), /no rows/],
    ['results without their first line', hy3.subarray(132), /first line/],
    ['half a zip', zipSync({ 'a.hy3': hy3 }).subarray(0, 300), /damaged or cut short/],
    ['a zip of other things', zipSync({ 'a.txt': hy3, 'b.txt': hy3 }), /no results file/],
    ['a zip that understates its size', declaringSize(zipSync({ 'a.hy3': hy3 }), 100), /damaged/],
    [
      'a zip bomb',
      declaringSize(zipSync({ 'a.hy3': hy3 }), 2 ** 31),
      /unzipped size is past the limit of 64 MB/,
    ],
    ['a workbook bomb', declaringSize(xlsx, 2 ** 31), /unzipped size is past the limit/],
    ['zips within zips', zipSync({ 'a.zip': zipSync({ 'b.zip': zipSync({ 'c.hy3': hy3 }) }) }), /depth/],
    [
      'a workbook with a far cell',
      withSheet(sheetXml.replace('r="G2"', 'r="XFD2"').replace(/(r="[A-Z]*)2"/g, '$19999"')),
      /number of cells/,
    ],
    ['a huge file', Buffer.alloc(LIMITS.fileBytes + 1, 'A107'), /size is past the limit of 32 MB/],
    ['an endless line', 'A107'.repeat(1000), /^line 1: the line's length/],
    ['an endless row', `${HEADER}\n${','.repeat(LIMITS.marks)}`, /number of separators/],
    ['deep JSON', `{"swims":${'['.repeat(100)}`, /^line 1: the nesting/],
    ['crowded JSON', `{"swims":[${'{},'.repeat(LIMITS.jsonValues)}{}]}`, /number of values.*JSON Lines/],
    ['an endless tag', `<LENEX a="${'a'.repeat(LIMITS.partLength * 2)}"/>`, /^line 1: a tag's length/],
    ['an endless quotation', `${HEADER}\n"${'a\n'.repeat(LIMITS.partLength)}`, /^line 2: .*quotation mark/],
    ['too many lines', `${hy3.toString('latin1', 0, 264)}${'B3\n'.repeat(LIMITS.items)}`, /number of lines/],
    ['deep XML', `<LENEX>${'<A>'.repeat(100)}`, /^line 1: the nesting/],
  ].map(([name, file, message]) => ({ name, file, message })),
)('refuses $name', async ({ file, message }) => {
  const refusal = await readMeets(Buffer.from(file)).catch((error) => error);
  expect(refusal).toBeInstanceOf(ReadError);
  expect(refusal.message).toMatch(message);
});

const mutation = fc.record({
  at: fc.nat(),
  removed: fc.oneof(fc.constant(0), fc.nat(4), fc.nat(400)),
  added: fc.oneof(
    fc.constantFrom('', ' ', '0', '9', '"', ',', ':', '.', '-', '\n', '<', '{', 'X'),
    fc.string({ unit: 'binary', maxLength: 4 }),
  ),
  overwrites: fc.boolean(),
});

const mutate = (bytes, { at, removed, added, overwrites }) => {
  const start = at % (bytes.length + 1);
  const end = start + (overwrites ? Buffer.byteLength(added) : removed);
  return Buffer.concat([bytes.subarray(0, start), Buffer.from(added), bytes.subarray(end)]);
};

describe('a mutated file is read soundly or refused, and never gives a birth date or id away', () => {
  const swimmers = [{ id: 's', name: 'Zoë Marsh', sex: 'F', birthDate: ROW[2], memberId: ROW[3] }];
  const samples = [
    { name: 'HY3', bytes: hy3 },
    { name: 'SDIF', bytes: sdifFile(SAMPLE_MEET) },
    { name: 'Lenex', bytes: lenexFile(SAMPLE_MEET) },
    { name: 'zip', bytes: zipSync({ 'a.hy3': hy3 }) },
    { name: 'CSV', bytes: Buffer.from([HEADER, ROW, ROW].join('\n')) },
    { name: 'XLSX', bytes: Buffer.from(sheetXml), pack: withSheet, runs: 25 },
    { name: 'XLS', bytes: workbook({ Times: [HEADER, ROW] }, { bookType: 'xls' }), runs: 100 },
    { name: 'feed', bytes: Buffer.from(JSON.stringify({ swimmers }, null, 1)) },
  ];

  test.each(samples)('$name', async ({ bytes, pack = (same) => same, runs = 300 }) => {
    // The workbook library reports each XLS record that it does not know.
    vi.spyOn(console, 'error').mockImplementation(() => {});
    const property = fc.asyncProperty(
      fc.array(mutation, { minLength: 1, maxLength: 3 }),
      async (mutations) => {
        const result = await readMeets(pack(mutations.reduce(mutate, bytes))).catch((error) => error);
        if (result instanceof Error && !(result instanceof ReadError)) throw result;
        expect(String(result.message ?? result.notes)).not.toMatch(SECRETS);
        const swims = swimsOf(result.meets ?? []).map((swim) => ({ ...swim, swimmerId: 's', meetId: 'm' }));
        expect(feed.safeParse({ swims }).error).toBeUndefined();
      },
    );
    await fc.assert(property, { numRuns: runs * Number(process.env.FUZZ_TIMES ?? 1) });
  });
});
