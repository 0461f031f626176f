import { create } from 'zustand';

import type { Language } from '@/constants/languages';
import type { MessageKey, Translate } from '@/locales';

export interface Toast {
  message: string;
  tone: 'success' | 'error' | 'secondary';
  /** A key for what it is about, by which `dismissToast` ends it. */
  subject?: string;
  undo?: () => unknown;
}

export interface Question {
  title: string;
  /** The item that it is about. */
  subject?: string;
  message: string;
  confirm: string;
  /** In place of "Cancel". */
  cancel?: string;
  destructive?: boolean;
  /** For the dialog's own words, where they are not to be in the app's language. */
  language?: Language;
}

type Answer = boolean | 'alternative';
export type OpenQuestion = Question & { alternative?: string; answer(answer: Answer): void };

export const useFeedback = create<{ toast?: Toast; question?: OpenQuestion }>(() => ({}));

export const showToast = (toast: Toast | undefined) => useFeedback.setState({ toast });

/** The subject was left or put right. A toast about something else stays. */
export function dismissToast(subject: string): void {
  if (useFeedback.getState().toast?.subject === subject) showToast(undefined);
}

function openQuestion(question: Omit<OpenQuestion, 'answer'>): Promise<Answer> {
  useFeedback.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (given: Answer) => {
      useFeedback.setState({ question: undefined });
      resolve(given);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}

export const ask = async (question: Question) => (await openQuestion(question)) === true;

/** A question with two named answers besides Cancel. */
export async function askToChoose(question: Question & { alternative: string }) {
  const answer = await openQuestion(question);
  if (answer === 'alternative') return answer;
  return answer ? 'confirm' : 'cancel';
}

export const askToDiscard = (t: Translate, message: MessageKey = 'discard.message', language?: Language) =>
  ask({
    title: t('discard.title'),
    message: t(message),
    confirm: t('discard.confirm'),
    destructive: true,
    language,
  });
