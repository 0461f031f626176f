import { tap } from '../app';
import { openWelcome } from '../tourSteps';

export async function welcomeTour(page, language, visit) {
  await openWelcome(page, language);
  await visit('welcome');
  await tap(page, 'onboarding-done');
  await visit('welcome-nameless');
}
