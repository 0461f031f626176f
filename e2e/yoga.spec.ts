import { expect, test } from '@playwright/test';

import { yogaFaults } from './support/yoga';

/** What react-native-web gives every view. */
const VIEWS = `<!doctype html><style>
  body { margin: 0 }
  div { display: flex; flex-direction: column; flex-shrink: 0; align-content: flex-start; position: relative; box-sizing: border-box }
  #root { height: 100vh }
</style>`;

async function faultsOf(page, html) {
  await page.setContent(`${VIEWS}<div id="root">${html}</div>`);
  return yogaFaults(page);
}

test('the comparison finds a ratio that a phone takes from the width before it is clamped', async ({
  page,
}) => {
  const pad = (style) => `<div data-testid="pad" style="width: 100%; aspect-ratio: 2; ${style}"></div>`;
  expect(await faultsOf(page, pad('max-width: 200px'))).toEqual([
    'pad "" is 200 × 195 on a phone, not 200 × 100',
  ]);
  expect(await faultsOf(page, `<div style="max-width: 200px">${pad('')}</div>`)).toEqual([]);
});

test('the comparison finds a chip that a phone grows to the height of its whole grid', async ({ page }) => {
  function grid(style) {
    const item = `<div style="flex: 1 1 150px"><div data-testid="chip" style="min-height: 48px; ${style}"></div></div>`;
    const rows = `<div style="flex-flow: row wrap; align-items: center">${item.repeat(6)}</div>`;
    return `<div style="overflow-y: auto; flex-shrink: 1"><div>${rows}</div></div>`;
  }
  expect(await faultsOf(page, grid('flex-grow: 1'))).toContain(
    'chip "" is 195 × 144 on a phone, not 195 × 48',
  );
  expect(await faultsOf(page, grid(''))).toEqual([]);
});

test('the comparison finds a row that a phone does not wrap, since its one flexible item may shrink', async ({
  page,
}) => {
  function row(style) {
    const text = `<div data-testid="text" style="flex: 1 0 350px; height: 20px; ${style}"></div>`;
    return `<div style="flex-flow: row wrap">${text}<div style="width: 90px; height: 20px"></div></div>`;
  }
  expect(await faultsOf(page, row('flex-shrink: 1'))).toContain(
    'text "" is 300 × 20 on a phone, not 390 × 20',
  );
  expect(await faultsOf(page, row(''))).toEqual([]);
});
