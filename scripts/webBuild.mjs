import { execFileSync } from 'node:child_process';
import { extname } from 'node:path';

import { chromium } from '@playwright/test';

const APP_URL = 'http://localhost/';

export const launchChromium = () =>
  chromium.launch({ executablePath: execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim() });

/** A page with its own storage that is served dist/ without a server. */
export async function openWebBuild(browser, options) {
  const page = await browser.newPage(options);
  page.on('pageerror', (error) => console.error(error));
  await page.route(`${APP_URL}**`, (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: `dist${extname(pathname) ? pathname : '/index.html'}` });
  });
  await page.goto(APP_URL);
  return page;
}
