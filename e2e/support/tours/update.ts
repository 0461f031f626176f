import { fixture } from '../../../tests/support/released';
import { openSetting, tap, taps, until } from '../app';

/** In the page. Until `failWrite` is called, the first write of each start stays under way. */
function holdFirstWrite() {
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (...entry) {
    IDBObjectStore.prototype.put = put;
    const keepOpen = () => (this.count().onsuccess = keepOpen);
    keepOpen();
    window.failWrite = () => this.transaction.abort();
    return put.apply(this, entry);
  };
}

/** In the page, whose first start has made the database. */
const fillStore = (values) =>
  new Promise((resolve) => {
    indexedDB.open('timesheet-service-report').onsuccess = ({ target }) => {
      const transaction = target.result.transaction('values', 'readwrite');
      for (const [key, value] of Object.entries(values)) transaction.objectStore('values').put(value, key);
      transaction.oncomplete = () => resolve();
    };
  });

/** The data of 1.1.0, whose conversion fails once. Until it has opened, the app speaks the device's language. */
export async function updateTour(page, language, visit) {
  await page.addInitScript(
    (value) => Object.defineProperty(navigator, 'languages', { value }),
    [`${language}-CH`],
  );
  await page.goto('/');
  await until(page, 'onboarding-done');
  await page.evaluate(fillStore, JSON.parse(fixture('phone-1.1.0')).store);
  await page.addInitScript(holdFirstWrite);
  await page.reload();
  await until(page, 'migration');
  await visit('migration');
  await page.waitForFunction(() => !!window.failWrite);
  await page.evaluate(() => window.failWrite());
  await until(page, 'trouble');
  await visit('migration-failed');
  await tap(page, 'retry');
  await openSetting(page, 'language');
  await taps(page, `language-${language}`, 'back', 'settings-about');
  await until(page, 'share-error-log');
  await visit('about-error-log');
}
