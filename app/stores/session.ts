import { create, type StoreApi } from 'zustand';

import type { Language } from '@/constants/languages';
import { dayOf } from '@/domain/calendar';
import type { Setup } from '@/domain/schemas';
import { translator } from '@/locales';
import { preferredLanguage } from '@/platform/device';
import type { Repository, StoreUnavailableError } from '@/services/storage/repository';

import { invalidateStored, queryClient } from './queryClient';

interface Session {
  repository?: Repository;
  failure?: 'unreadable' | StoreUnavailableError['reason'];
  migrationPercent?: number;
  /** Undefined until onboarding is done. */
  setup?: Setup;
  /** When the last import replaced data that is still kept. */
  replacedAt?: string;
  deviceLanguage: Language;
  /** Once the user has picked one on the first screen. */
  onboardingLanguage?: Language;
  pro: boolean;
  today: string;
}

export const initialSession = (): Session => ({
  deviceLanguage: preferredLanguage(),
  pro: false,
  today: dayOf(new Date()),
});

export const useSession = create<Session>(initialSession);

useSession.subscribe((session, old) => {
  if (session.setup !== old.setup || session.pro !== old.pro) invalidateStored();
});

function present<Value>(value: Value | undefined): Value {
  if (!value) throw new Error('The app has not started yet');
  return value;
}

export const setupOf = (session: Session) => present(session.setup);
export const languageOf = (session: Session) =>
  session.setup?.settings.language ?? session.onboardingLanguage ?? session.deviceLanguage;

export const repository = () => present(useSession.getState().repository);
export const currentSetup = () => setupOf(useSession.getState());
export const currentTranslator = () => translator(languageOf(useSession.getState()));
export const isPro = () => useSession.getState().pro;

const views: StoreApi<object>[] = [];

/** For what the user is looking at, such as a month or a search. It starts afresh when the data is replaced. */
export function createViewStore<State extends object>(initial: State) {
  const store = create<State>(() => initial);
  views.push(store);
  return store;
}

export function resetViews(): void {
  for (const view of views) view.setState(view.getInitialState(), true);
  void queryClient.resetQueries();
}

export function refreshToday(): string {
  const today = dayOf(new Date());
  useSession.setState({ today });
  return today;
}
