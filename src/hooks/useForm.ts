import equal from 'fast-deep-equal';
import { useCallback, useState } from 'react';
import { createStore } from 'zustand/vanilla';

/** When a submit last failed. Errors on screen at that moment ask to be scrolled to. */
export const failedSubmits = createStore(() => 0);

export const moveToFirstError = () => failedSubmits.setState(Date.now(), true);

type FormErrors<V> = Partial<Record<keyof V, string | undefined | false>>;

const asMessage = (error: string | false | undefined) => error || undefined;

/** A form's values as typed. Errors stay hidden until the first submit, then follow the typing. */
export function useForm<V extends object>(initial: V, check: (values: V) => FormErrors<V> = () => ({})) {
  const [start] = useState(initial);
  const [values, setValues] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const errors = check(values);
  const set = useCallback((change: Partial<V>) => setValues((before) => ({ ...before, ...change })), []);

  return {
    values,
    set,
    submitted,
    changed: !equal(start, values),
    /** The props that tie an input to one value. */
    bind: <K extends keyof V>(name: K) => ({
      value: values[name],
      onChange: (value: V[K]) => setValues((before) => ({ ...before, [name]: value })),
      error: submitted ? asMessage(errors[name]) : undefined,
    }),
    /** Whether the form may be saved. If not, shows the errors and moves to the first. */
    validate(): boolean {
      setSubmitted(true);
      const valid = !Object.values(errors).some(Boolean);
      if (!valid) moveToFirstError();
      return valid;
    },
  };
}
