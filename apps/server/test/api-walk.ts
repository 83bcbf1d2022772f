import { sql } from 'kysely';
import { importFeed } from '../src/results/import/import-reading.ts';

export const CHILD = { id: 'ada', name: 'Ada Walker', birthDate: '2014-03-17', memberId: '031714ADA*WALK' };
export const ROW_ID = '0b5f3c1e-7d52-4c0a-9a44-2f6f1f0c9e11';

/** A value for each field name that a schema alone cannot fill. */
const EXAMPLES = {
  swimmerId: CHILD.id,
  teamId: 'walk-team',
  setId: 'walk-scy-f-11-12',
  publicationId: 'walk',
  planId: ROW_ID,
  season: '2026-2027',
  startsAt: '08:30',
  at: '08:30',
  event: '100 FR',
  ageGroup: '11-12',
  q: 'walker',
  birthday: '2014-05-05',
  timeCs: 7000,
  targetCs: 6000,
  baselineCs: 7100,
  targetScore: 3000,
  email: 'walker@example.com',
};

export async function seedWalk(server) {
  const times = [{ event: '100 FR', level: 'A', timeCs: 6489 }];
  const set = { course: 'SCY', sex: 'F', ageGroup: '11-12', times };
  const swim = {
    swimmerId: CHILD.id,
    meetId: 'meet',
    event: '100 FR',
    course: 'SCY',
    timeCs: 6520,
    date: '2026-11-14',
  };
  const feed = {
    teams: [{ id: EXAMPLES.teamId, name: 'Walk Aquatics', lsc: 'PC' }],
    swimmers: [{ ...CHILD, sex: 'F', teamId: EXAMPLES.teamId }],
    meets: [{ id: 'meet', name: 'Fall Classic', startDate: swim.date, course: 'SCY' }],
    swims: [swim],
    publications: [{ id: EXAMPLES.publicationId, name: 'Walk Champs', type: 'championship', sets: [set] }],
  };
  await importFeed(server, feed, { source: 'walk' });
}

function exampleOf(name, schema, values) {
  const [variant] = schema.anyOf ?? schema.oneOf ?? [];
  if (variant) return exampleOf(name, variant, values);
  if (schema.format === 'uuid') return ROW_ID;
  if (name in values) return values[name];
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'array') {
    return Array.from({ length: schema.minItems ?? 1 }, () =>
      exampleOf(name.slice(0, -1), schema.items, values),
    );
  }
  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties ?? {});
    const wanted = fields.filter(([field]) => schema.required?.includes(field) || field in values);
    return Object.fromEntries(wanted.map(([field, inner]) => [field, exampleOf(field, inner, values)]));
  }
  if (schema.format === 'date') return '2026-12-05';
  if (name.endsWith('Ids')) return values[name.slice(0, -1)];
  return { integer: schema.minimum ?? 1, boolean: false }[[schema.type].flat()[0]] ?? 'an-example';
}

/** Every operation in the OpenAPI document, with a way to call it on input made from its schemas. */
export async function operationsOf({ visitor }) {
  const { paths } = (await visitor.get('/openapi.json')).body;
  return Object.entries(paths).flatMap(([pattern, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], requestBody, 'x-access': access }]) => ({
      name: `${method.toUpperCase()} ${pattern}`,
      method,
      access,
      inSpace: parameters.some(({ name }) => name === 'Swimtrack-Space'),
      call(client, changes) {
        const values = { ...EXAMPLES, ...changes };
        const given = parameters
          .filter(({ name, required }) => required || name === 'q')
          .map(({ name, schema }) => [name, exampleOf(name, schema, values)]);
        const path = pattern.replace(/\{(\w+)\}/g, (_, name) => Object.fromEntries(given)[name]);
        const query = new URLSearchParams(given.filter(([name]) => !pattern.includes(`{${name}}`)));
        const json = requestBody?.content['application/json'];
        const body = json && exampleOf('', json.schema, values);
        return client[method](`${path}?${query}`, body);
      },
    })),
  );
}

/** The rows of every table, as JSON by table name. */
export async function dumpTables(db) {
  const dump = {};
  for (const { name } of await db.introspection.getTables()) {
    dump[name] = JSON.stringify((await sql`select * from ${sql.table(name)}`.execute(db)).rows);
  }
  return dump;
}
