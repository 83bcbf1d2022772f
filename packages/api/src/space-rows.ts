import { z } from 'zod';
import { cursorQuery, done, endpoint, pageOf } from './endpoint.ts';

/** The body of a PATCH: any of the fields. Defaults are dropped, or they would overwrite what was left out. */
export function someOf<Shape extends Record<string, z.ZodType>>({ shape }: { shape: Shape }) {
  const bare = Object.entries(shape).map(([name, schema]) => [
    name,
    schema instanceof z.ZodDefault ? schema.unwrap() : schema,
  ]);
  return z.object(Object.fromEntries(bare) as Shape).partial();
}

interface RowKind<Shape extends Record<string, z.ZodType>> {
  /** Such as `/users/me/groups`. */
  path: string;
  /** Such as "group". */
  noun: string;
  /** Everything but the id, which is a UUID from the client. */
  fields: Shape;
  /** How many a space may hold. */
  most: number;
  /** For rows that go by another id than a UUID. */
  id?: z.ZodType<string, string>;
  /** Who may add and change rows. Any user may list and delete them. */
  writer?: 'user' | 'premium';
}

/** The four calls for one kind of row in a space. `rowRoutes` serves them, and `rowWrites` queues them in the app. */
export function rowEndpoints<Shape extends Record<string, z.ZodType>>({
  path,
  noun,
  fields,
  most,
  id = z.guid('Expected a UUID'),
  writer = 'user',
}: RowKind<Shape>) {
  const body = z.object(fields);
  const row = z.object({ id: z.string(), ...fields });
  const access = { access: 'user', inSpace: true } as const;
  const one = {
    ...access,
    path: `${path}/{id}`,
    params: z.object({ id }),
  } as const;
  return {
    noun,
    most,
    list: endpoint({
      ...access,
      method: 'get',
      path,
      summary: `Every ${noun}. A space holds at most ${most}`,
      query: cursorQuery,
      response: pageOf(row),
    }),
    put: endpoint({
      ...one,
      access: writer,
      method: 'put',
      summary: `Add one ${noun}, or replace it`,
      body,
      response: row,
    }),
    patch: endpoint({
      ...one,
      access: writer,
      method: 'patch',
      summary: `Change some fields of one ${noun}`,
      body: someOf(body),
      response: row,
    }),
    delete: endpoint({ ...one, method: 'delete', summary: `Delete one ${noun}`, response: done }),
  };
}

export type RowEndpoints<Shape extends Record<string, z.ZodType>> = ReturnType<typeof rowEndpoints<Shape>>;
