import { pngSchema } from '@/domain/schemas';
import { sha256 } from '@/platform/ids';
import { logoFolder } from '@/platform/logoFolder';

import type { LogoStore } from './backup/format';
import { recordError } from './errorLog';

/** Named after its bytes, so that a logo that a signed report uses is never overwritten. */
const logoName = async (png: string) => `${await sha256(png)}.png`;

export async function saveLogo(png: string): Promise<string> {
  const name = await logoName(png);
  if ((await loadLogo(name)) !== png) await logoFolder.add(name, png);
  return name;
}

/** Undefined where there is none or it is damaged; the PDF then has the company's name alone. */
export async function loadLogo(name: string | undefined): Promise<string | undefined> {
  return name ? pngSchema.safeParse(await logoFolder.read(name).catch(recordError)).data : undefined;
}

export const logoStore: LogoStore = {
  nameOf: logoName,
  load: loadLogo,
  save: saveLogo,
  remove: logoFolder.remove,
};
