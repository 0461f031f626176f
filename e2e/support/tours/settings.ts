import { tap, taps } from '../app';
import { startEmpty } from '../tourSteps';

export async function settingsTour(page, language, visit) {
  await startEmpty(page, language);
  await tap(page, 'open-settings');
  await visit('settings');
  await tap(page, 'settings-companies');
  await visit('companies');
  await tap(page, 'company-row');
  await visit('company');
  await taps(page, 'back', 'back', 'settings-technicians');
  await visit('technicians');
  await tap(page, 'technician-row');
  await visit('technician');
  await taps(page, 'back', 'back', 'settings-language');
  await visit('language');
  await taps(page, 'back', 'settings-about');
  await visit('about');
}
