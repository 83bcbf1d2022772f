import type { Endpoint } from '@swimtrack/api/endpoint';
import { patchRow, putRow, removeRow, type Words } from './collection';
import { changedFields, type Row } from './edit';
import type { ItemOf, ListEndpoint } from './query';

type RowCalls = { list: ListEndpoint } & Record<'put' | 'patch' | 'delete', Endpoint>;

/** The writes for the calls of `rowEndpoints`. `describe` names a row, as in `{ name: 'the group Sharks' }`. */
export function rowWrites<Calls extends RowCalls, R extends ItemOf<Calls['list']> & Row>(
  calls: Calls,
  describe: (row: ItemOf<Calls['list']>) => { name: string } & Pick<Words, 'detail'>,
) {
  const { list }: RowCalls = calls;
  function change(endpoint: Endpoint, verb: string, row: R, body?: object) {
    const { name, detail } = describe(row);
    return {
      endpoint,
      input: { params: { id: row.id }, query: undefined, body },
      action: `${verb} ${name}`,
      detail,
    };
  }
  return {
    add: (row: R) => putRow(list, row, change(calls.put, 'save', row, row)),
    /** Sends only what differs from `before`, the row as the user saw it. */
    edit(before: R, after: Partial<R>) {
      const fields = changedFields(before, after);
      return patchRow(
        list,
        before.id,
        fields,
        change(calls.patch, 'change', { ...before, ...after }, fields),
      );
    },
    remove: (row: R) => removeRow(list, row.id, change(calls.delete, 'delete', row)),
  };
}
