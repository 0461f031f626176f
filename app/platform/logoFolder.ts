import { Directory, File, Paths } from 'expo-file-system';

import type { LogoFolder } from './contracts';

function folder(): Directory {
  const directory = new Directory(Paths.document, 'logos');
  directory.create({ idempotent: true });
  return directory;
}

export const logoFolder: LogoFolder = {
  async read(name) {
    const file = new File(folder(), name);
    return file.exists ? file.base64() : undefined;
  },
  async add(name, png) {
    // File writes are not atomic, so the name appears only once the bytes are whole.
    const partial = new File(folder(), `${name}.partial`);
    await partial.write(png, { encoding: 'base64' });
    await partial.move(new File(folder(), name), { overwrite: true });
  },
  async remove(names) {
    for (const file of folder().list()) if (names.includes(file.name)) file.delete();
  },
};
