// Renders the icon, adaptive icon, splash image and favicon from assets/icon.svg.
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

const SYSTEM_CHROMIUM = '/usr/bin/chromium';
const asset = (name) => fileURLToPath(new URL(`../assets/${name}`, import.meta.url));

const IMAGES = [
  { name: 'icon.png', size: 1024, css: '' },
  // Android masks all but the middle of the foreground, and supplies the ground itself.
  { name: 'adaptive-icon.png', size: 1024, css: '#ground { display: none } svg { scale: 0.68 }' },
  { name: 'splash.png', size: 512, css: 'svg { border-radius: 22% }' },
  { name: 'favicon.png', size: 48, css: 'svg { border-radius: 22% }' },
];

const drawing = readFileSync(asset('icon.svg'), 'utf8');
const browser = await chromium.launch(existsSync(SYSTEM_CHROMIUM) ? { executablePath: SYSTEM_CHROMIUM } : {});
try {
  for (const { name, size, css } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${drawing}`);
    await page.screenshot({ path: asset(name), omitBackground: true });
  }
} finally {
  await browser.close();
}
