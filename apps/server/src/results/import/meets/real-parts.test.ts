import { readFileSync } from 'node:fs';
import { readFile } from '@swimtrack/formats/read-file';
import * as fc from 'fast-check';
import { unzipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { hasSharedFiles, sharedPath } from '../../../../../../test/shared-files.ts';
import { testImporter } from '../../../../test/imports.ts';
import { importFeed, importReading } from '../import-reading.ts';

// EVERY_CUT=1 tries each meet, format and cut, which takes some minutes.
const { EVERY_CUT } = process.env;
const MOST_SWIMS = EVERY_CUT ? Infinity : 1000;
const MOST_PARTS = 3;

const data = await testImporter({ cleanUp: afterAll });

const CUTS = {
  club: ({ team }) => JSON.stringify(team),
  sex: ({ sex }) => sex,
  'age group': ({ age }) => [10, 12, 14, 18].findIndex((oldest) => age <= oldest),
  event: (_, { event }) => event,
  'event number': (_, { eventNumber }) => eventNumber,
  round: (_, { round }) => round,
  day: (_, { date }) => date,
};

/** Each real meet, as each of its files tells it, the fullest first. */
async function realMeets() {
  const meets = [];
  for (const folder of ['zip', 'hy3', 'sdif']) {
    const { files } = JSON.parse(readFileSync(sharedPath('meets', folder, 'expected.json'), 'utf8'));
    for (const { file } of files.filter(({ swims }) => swims > 1 && swims < MOST_SWIMS)) {
      const bytes = readFileSync(sharedPath('meets', folder, file));
      const members = folder === 'zip' ? Object.entries(unzipSync(bytes)) : [[file, bytes]];
      const accounts = [];
      for (const [, content] of members.filter(([name]) => /hy3$|cl2$/i.test(name))) {
        const { format, batches } = await readFile(Buffer.from(content), {});
        accounts.push({ format, meet: [...batches()][0].meet });
      }
      meets.push({ file, accounts: accounts.sort((a, b) => a.format.localeCompare(b.format)) });
    }
  }
  return meets;
}

/** Deals the values that a cut finds, such as the clubs, out to a few parts. */
function dealer() {
  const parts = new Map();
  return (value) => parts.get(value) ?? parts.set(value, parts.size % MOST_PARTS).get(value);
}

function fileParts({ format, meet }, cut) {
  const partOf = dealer();
  return Array.from({ length: MOST_PARTS }, (_, part) => ({
    format,
    meet: {
      ...meet,
      entrants: meet.entrants
        .map((entrant) => ({
          ...entrant,
          swims: entrant.swims.filter((swim) => partOf(cut(entrant, swim)) === part),
        }))
        .filter(({ swims }) => swims.length > 0),
    },
  })).filter((part) => part.meet.entrants.length > 0);
}

function feedParts(feed, cut) {
  const partOf = dealer();
  const sexes = new Map(feed.swimmers.map(({ id, sex }) => [id, sex]));
  const parts = Map.groupBy(feed.swims, (swim) =>
    partOf(cut({ ...swim, team: swim.teamId, sex: sexes.get(swim.swimmerId) }, swim)),
  );
  return [...parts.values()].map((swims) => ({ feed: { ...feed, swims } }));
}

/** Each file is written a day after the last, as one that is exported later would be. */
async function importInTurn(files) {
  await data.clear();
  for (const [index, { feed, format, meet }] of files.entries()) {
    const batch = { kind: 'meet', meet: { ...meet, writtenAt: `2026-12-1${index}` } };
    if (feed) await importFeed(data, feed);
    else
      await importReading(
        data,
        { format, batches: () => [batch], skipped: {}, notes: [] },
        { source: 'part' },
      );
  }
  const swims = (await data.swims()).map(
    ({ event, timeCs, dq, leadOff }) => `${event} ${dq ? 'DQ' : timeCs} ${leadOff}`,
  );
  return {
    swims: swims.sort(),
    meets: (await data.meets()).length,
    swimmers: (await data.swimmers()).length,
  };
}

async function exportedFeed() {
  const lines = (await data.exported()).trim().split('\n').map(JSON.parse);
  const arrays = ['teams', 'swimmers', 'meets', 'swims'];
  return Object.fromEntries(arrays.map((array) => [array, lines.flatMap((line) => line[array] ?? [])]));
}

async function check({ accounts }, cutName, kind, hasWhole, order) {
  const whole = kind === 'sdif' ? accounts.at(-1) : accounts[0];
  const expected = await importInTurn([whole]);
  const cut = CUTS[cutName];
  const feed = kind.includes('feed') && (await exportedFeed());
  const shuffled = (files) => order.flatMap((index) => files[index] ?? []);
  const files = {
    hy3: () => shuffled([...fileParts(whole, cut), ...(hasWhole ? [whole] : [])]),
    sdif: () => files.hy3(),
    'hy3, and sdif parts': () => shuffled([...fileParts(accounts.at(-1), cut), whole]),
    feed: () => shuffled([...feedParts(feed, cut), ...(hasWhole ? [{ feed }] : [])]),
    'feed, and file parts': () => shuffled([...fileParts(whole, cut), { feed }]),
    'hy3, and feed parts': () => shuffled([...feedParts(feed, cut), whole]),
  };
  expect(await importInTurn(files[kind]())).toEqual(expected);
}

const KINDS = ['hy3', 'sdif', 'hy3, and sdif parts', 'feed', 'feed, and file parts', 'hy3, and feed parts'];
const orders = fc.shuffledSubarray([0, 1, 2, 3], { minLength: MOST_PARTS + 1 });
const meets = hasSharedFiles ? await realMeets() : [];

test.runIf(hasSharedFiles)('the parts of a real meet and the whole, in any order, give each swim once', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...meets.keys()),
      fc.constantFrom(...Object.keys(CUTS)),
      fc.constantFrom(...KINDS),
      fc.boolean(),
      orders,
      (index, ...rest) => check(meets[index], ...rest),
    ),
    { numRuns: 25, unbiased: true, endOnFailure: true },
  ),
);

test.runIf(hasSharedFiles)('a reissue of a real meet changes a time, gives a DQ and removes a swim', () =>
  fc.assert(
    fc.asyncProperty(fc.constantFrom(...meets.keys()), fc.nat(), async (index, pick) => {
      const [first] = meets[index].accounts;
      const reissue = structuredClone(first);
      const swims = reissue.meet.entrants.flatMap((entrant) =>
        entrant.swims.map((swim) => ({ entrant, swim })),
      );
      const races = Map.groupBy(swims, ({ entrant, swim }) =>
        [entrant.sex, swim.eventNumber, swim.round, swim.date].join(),
      );
      const crowded = [...races.values()].filter((race) => race.filter(({ swim }) => !swim.dq).length > 3);
      fc.pre(crowded.length > 0);
      const [slower, disqualified, removed] = crowded[pick % crowded.length].filter(({ swim }) => !swim.dq);
      slower.swim.timeCs += 100;
      disqualified.swim.dq = true;
      removed.entrant.swims = removed.entrant.swims.filter((swim) => swim !== removed.swim);
      expect(await importInTurn([first, reissue])).toEqual(await importInTurn([reissue]));
    }),
    { numRuns: EVERY_CUT ? 150 : 8, unbiased: true, endOnFailure: true },
  ),
);

const cases = meets.flatMap((meet) =>
  Object.keys(CUTS).flatMap((cut) => KINDS.map((kind) => [meet.file, cut, kind, meet])),
);
if (EVERY_CUT) {
  const draws = await fc.sample(fc.tuple(fc.boolean(), orders), { numRuns: cases.length, unbiased: true });
  test.each(cases.map((own, index) => [...own, draws[index]]))(
    '%s by %s, as %s',
    (_, cut, kind, meet, draw) => check(meet, cut, kind, ...draw),
  );
}
