import { create } from 'zustand';

import type { Language } from '@/constants/languages';
import { dayOf } from '@/domain/calendar';
import type { Setup } from '@/domain/schemas';
import { translator } from '@/locales';
import { preferredLanguage } from '@/platform/device';
import type { Repository } from '@/services/storage/repository';

interface Session {
  repository?: Repository;
  failure?: 'unreadable' | 'newer' | 'otherTab';
  /** Undefined until onboarding is done. */
  setup?: Setup;
  onboardingLanguage: Language;
  pro: boolean;
  today: string;
  /** Counts changes to stored reports, so that lists know when to load again. */
  reportsVersion: number;
}

export const initialSession = (): Session => ({
  onboardingLanguage: preferredLanguage(),
  pro: false,
  today: dayOf(new Date()),
  reportsVersion: 0,
});

export const useSession = create<Session>(initialSession);

function present<Value>(value: Value | undefined): Value {
  if (!value) throw new Error('The app has not started yet');
  return value;
}

export const setupOf = (session: Session) => present(session.setup);
export const languageOf = (session: Session) =>
  session.setup?.settings.language ?? session.onboardingLanguage;

export const repository = () => present(useSession.getState().repository);
export const currentSetup = () => setupOf(useSession.getState());
export const currentTranslator = () => translator(languageOf(useSession.getState()));
export const isPro = () => useSession.getState().pro;

export const announceReportChange = () =>
  useSession.setState(({ reportsVersion }) => ({ reportsVersion: reportsVersion + 1 }));

export function refreshToday(): string {
  const today = dayOf(new Date());
  useSession.setState({ today });
  return today;
}
