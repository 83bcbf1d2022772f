// `swimtrack serve` with local purchases, which no setting of the real command can turn on.
import { openData } from '@swimtrack/server/ops/data-folder/open-data';
import { listen } from '@swimtrack/server/http/listen';

const database = await openData({ data: process.argv[2] });
const url = await listen(database, { demo: false, localPurchases: true }, { host: '127.0.0.1', port: 0 });
console.error(`Serving ${url}`);
