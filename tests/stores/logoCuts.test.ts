import { loadLogo } from '@/services/logos';
import { currentSetup } from '@/stores/session';
import { saveCompany } from '@/stores/settings';
import { startApp } from '@/stores/startup';

import { values } from '../mocks/asyncStorage';
import { disk } from '../mocks/fileSystem';
import { generator } from '../support/generate';
import { exportedFile, importFile, setUpPhone } from './phone';

const [OLD_LOGO, NEW_LOGO] = [1, 2].map((seed) => generator(seed).png(400));
const changeLogo = (png) => saveCompany(currentSetup().companies[0], png);
const shownLogo = () => loadLogo(currentSetup().companies[0].logoUri);

/** What the phone holds before each write of `action`. A file that is being written is left half. */
async function statesDuring(action) {
  const states = [];
  const note = (halfWritten = []) => states.push([new Map(values), new Map([...disk, ...halfWritten])]);
  const spies = [values, disk].flatMap((map) =>
    ['set', 'delete'].map((method) =>
      jest.spyOn(map, method).mockImplementation((key, content) => {
        note();
        const isNewFile = map === disk && content && ![...disk.values()].includes(content);
        if (isNewFile) note([[key, content.subarray(0, content.length / 2)]]);
        return Map.prototype[method].call(map, key, content);
      }),
    ),
  );
  await action();
  note();
  for (const spy of spies) spy.mockRestore();
  return states;
}

async function restartFrom(state) {
  [values, disk].forEach((map, index) => {
    map.clear();
    state[index].forEach((content, key) => map.set(key, content));
  });
  await startApp();
}

test.each([
  ['a logo change', () => changeLogo(NEW_LOGO)],
  ['an import', importFile],
])('a power cut during %s leaves the old logo or the new, and a second try works', async (_, action) => {
  await setUpPhone();
  await changeLogo(NEW_LOGO);
  const backup = await exportedFile();
  await setUpPhone();
  await changeLogo(OLD_LOGO);

  const seen = new Set();
  for (const state of await statesDuring(() => action(backup))) {
    await restartFrom(state);
    seen.add(await shownLogo());
    await action(backup);
    expect(await shownLogo()).toBe(NEW_LOGO);
  }
  expect(seen).toEqual(new Set([OLD_LOGO, NEW_LOGO]));
});
