import { createStore, delMany, get, set } from 'idb-keyval';

import type { LogoFolder } from './contracts';

const database = createStore('timesheet-service-report-logos', 'logos');

export const logoFolder: LogoFolder = {
  read: (name) => get<string>(name, database),
  add: (name, png) => set(name, png, database),
  remove: (names) => delMany(names, database),
};
