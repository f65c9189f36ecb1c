import { createStore } from 'zustand/vanilla';
import type { IconName } from './Icon';
import type { NoticeTone } from './Notice';

export interface Question {
  title: string;
  text?: string;
  confirm: string;
  cancel?: string;
  icon?: IconName;
  destructive?: boolean;
}

interface Prompts {
  question: (Question & { answer(yes: boolean): void }) | null;
  flash: { text: string; tone: NoticeTone } | null;
  /** Mounted hosts. The last one shows the prompts, since an open Sheet covers everything before it. */
  hosts: string[];
}

export const prompts = createStore<Prompts>(() => ({ question: null, flash: null, hosts: [] }));

/** Asks in the app's own dialog; `Alert.alert` does nothing in a browser. */
export function ask(question: Question): Promise<boolean> {
  prompts.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      prompts.setState({ question: null });
      resolve(yes);
    };
    prompts.setState({ question: { ...question, answer } });
  });
}

/** Shows a toast. */
export const flash = (text: string, tone: NoticeTone = 'success') => prompts.setState({ flash: { text, tone } });
