import { ApiError } from '@swimtrack/api/errors';
import type { RowEndpoints } from '@swimtrack/api/space-rows';
import type { Kysely } from 'kysely';
import type { z } from 'zod';
import { upsertRows } from '../db/bulk.ts';
import type { Tables } from '../db/tables.ts';
import { readPage } from '../http/paging.ts';
import { DONE, type Route, type SpaceRequest } from '../http/route.ts';
import { requireSavedSwimmer } from './saved-swimmers/saved-swimmers.ts';

const PAGE_SIZE = 1000;
const JSON_VERSION = 1;

/** The text of a column that holds a list, object or flag. */
export const jsonColumn = (value: unknown): string => JSON.stringify({ version: JSON_VERSION, value });

type Fields = Record<string, unknown>;
type AnyTables = Kysely<{ rows: Fields & { userId: string; id: string } }>;
type RowRequest = SpaceRequest & { params: { id: string }; query: { cursor?: string }; body: Fields };

interface Storage<Row> {
  /** Keyed by `userId` and `id`, with a column for each field. */
  table: keyof Tables;
  /** The fields that are lists, objects or flags. Their columns are text. */
  json?: (keyof Row & string)[];
  /** For a row that exists from the start with these values: a PATCH then stores it, if nothing has yet. */
  blank?: Omit<Row, 'id'>;
  /** Refuses a row, as it would stand after the write, by throwing an `ApiError`. */
  check?: (row: Row, request: SpaceRequest) => unknown;
}

/** The value of a `json` field's column. */
export const readJson = (column: string) => JSON.parse(column).value;

/** Serves the calls of `rowEndpoints`. A `swimmerId` field must name a saved swimmer, and follows a link. */
export function rowRoutes<Shape extends Record<string, z.ZodType>>(
  { noun, most, ...endpoints }: RowEndpoints<Shape>,
  { table, json = [], blank, check }: Storage<z.output<z.ZodObject<Shape>> & { id: string }>,
): Route[] {
  const name = table as 'rows';
  const select = ({ db, space }: SpaceRequest) =>
    (db as unknown as AnyTables).selectFrom(name).where('userId', '=', space.id);

  const mapJson = (row: Fields, convert: (value: unknown) => unknown): Fields => ({
    ...row,
    ...Object.fromEntries(json.map((field) => [field, convert(row[field])])),
  });
  const toColumns = (row: Fields) => mapJson(row, jsonColumn);
  const fromColumns = (row: Fields) => mapJson(row, (text) => readJson(String(text)));

  async function store(request: RowRequest, fields: Fields) {
    const { db, space, params } = request;
    const row: Fields = { ...fields, userId: space.id, id: params.id };
    if (typeof row.swimmerId === 'string')
      row.swimmerId = (await requireSavedSwimmer(db, space, row.swimmerId)).id;
    await check?.(row as never, request);
    await upsertRows(request, table, ['userId', 'id'], [toColumns(row)]);
    return row;
  }

  const find = (request: RowRequest) =>
    select(request).selectAll().where('id', '=', request.params.id).executeTakeFirst();

  const list = (request: RowRequest) =>
    readPage(request.query.cursor, PAGE_SIZE, async ({ offset, limit }) =>
      (await select(request).selectAll().orderBy('id').limit(limit).offset(offset).execute()).map(
        fromColumns,
      ),
    );

  async function put(request: RowRequest, fields = request.body) {
    const { held } = await select(request)
      .select(({ fn }) => fn.countAll<number>().as('held'))
      .executeTakeFirstOrThrow();
    if (held >= most && !(await find(request))) {
      throw new ApiError(
        'too_large',
        `There is no room for another ${noun}: the limit is ${most}. Remove one first.`,
      );
    }
    return store(request, fields);
  }

  async function patch(request: RowRequest) {
    const stored = await find(request);
    if (!stored && blank) return put(request, { ...blank, ...request.body });
    if (!stored) throw new ApiError('not_found', `That ${noun} has been deleted`);
    return store(request, { ...fromColumns(stored), ...request.body });
  }

  async function remove({ db, space, params }: RowRequest) {
    await (db as unknown as AnyTables)
      .deleteFrom(name)
      .where('userId', '=', space.id)
      .where('id', '=', params.id)
      .execute();
    return DONE;
  }

  return [
    { endpoint: endpoints.list, handle: list },
    { endpoint: endpoints.put, handle: (request: RowRequest) => put(request) },
    { endpoint: endpoints.patch, handle: patch },
    { endpoint: endpoints.delete, handle: remove },
  ];
}
