import { useRef, useState } from 'react';
import { explain } from '../../i18n/explain';

/** Sends a valid form, once at a time. What the server refuses stays on screen as `failure`. */
export function useSubmit(form: { validate(): boolean }, send: () => Promise<unknown>) {
  const [failure, setFailure] = useState<string>();
  const sending = useRef<Promise<unknown>>(undefined);
  async function submit() {
    if (!form.validate()) return;
    setFailure(undefined);
    sending.current ??= send()
      .catch((error: unknown) => setFailure(explain(error)))
      .finally(() => (sending.current = undefined));
    await sending.current;
  }
  return { submit, failure, clearFailure: () => setFailure(undefined) };
}
