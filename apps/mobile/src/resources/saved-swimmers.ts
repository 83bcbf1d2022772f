import {
  asSavedSwimmer,
  deleteSavedSwimmer,
  listSavedSwimmers,
  saveSwimmer,
} from '@swimtrack/api/saved-swimmers';
import type { Swimmer } from '@swimtrack/api/swimmers';
import { putRow, removeRow } from '@/sync/collection';

export const addSavedSwimmer = (swimmer: Swimmer) =>
  putRow(listSavedSwimmers, asSavedSwimmer(swimmer, new Date().toISOString()), {
    endpoint: saveSwimmer,
    input: { params: { swimmerId: swimmer.id } },
    action: `save ${swimmer.name}`,
  });

export const removeSavedSwimmer = ({ id, name }: Swimmer) =>
  removeRow(listSavedSwimmers, id, {
    endpoint: deleteSavedSwimmer,
    input: { params: { swimmerId: id } },
    action: `delete ${name}`,
  });
