import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { LogoFolder } from './contracts';

const database = createStore('timesheet-service-report-logos', 'logos');

export const logoFolder: LogoFolder = {
  read: (name) => get<string>(name, database),
  add: (name, png) => set(name, png, database),
  async keepOnly(names) {
    const unused = (await keys<string>(database)).filter((name) => !names.includes(name));
    await delMany(unused, database);
  },
};
