// Preloaded into a server process. It offsets `Date` by the milliseconds in CLOCK_OFFSET_FILE.
import { readFileSync } from 'node:fs';

const SystemDate = Date;
const getTime = () =>
  SystemDate.now() +
  Number(readFileSync(process.env.CLOCK_OFFSET_FILE, 'utf8'));

globalThis.Date = new Proxy(SystemDate, {
  construct: (target, parameters) =>
    new target(...(parameters.length > 0 ? parameters : [getTime()])),
  get: (target, property) => (property === 'now' ? getTime : target[property]),
});
