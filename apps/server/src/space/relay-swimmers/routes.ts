import { relaySwimmers } from '@swimtrack/api/relay-swimmers';
import { rowRoutes } from '../rows.ts';

export const relaySwimmerRoutes = rowRoutes(relaySwimmers, {
  table: 'relaySwimmers',
  json: ['timesByCourse'],
});
