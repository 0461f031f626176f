import { create } from 'zustand';

import type { MessageKey, Translate } from '@/locales';

export interface Toast {
  message: string;
  tone: 'success' | 'error' | 'secondary';
  undo?: () => void;
}

export interface Question {
  title: string;
  /** The item that it is about. */
  subject?: string;
  message: string;
  confirm: string;
  destructive?: boolean;
}

export const useFeedback = create<{ toast?: Toast; question?: Question & { answer(yes: boolean): void } }>(
  () => ({}),
);

export const showToast = (toast: Toast | undefined) => useFeedback.setState({ toast });

export function ask(question: Question): Promise<boolean> {
  useFeedback.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useFeedback.setState({ question: undefined });
      resolve(yes);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}

export const askToDiscard = (t: Translate, message: MessageKey = 'discard.message') =>
  ask({ title: t('discard.title'), message: t(message), confirm: t('discard.confirm'), destructive: true });
