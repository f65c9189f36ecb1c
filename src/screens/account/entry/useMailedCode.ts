import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account, Tokens } from '../../../../domain/account';
import { normaliseEmail } from '../../../../domain/account-input';
import { useGate, useServices } from '../../../hooks/useServices';
import { callServer } from '../../../http/client';
import { languageOf } from '../../../i18n';

/** The two steps of proving an address: ask for a code, then send it back to be signed in. */
export function useMailedCode(url: '/auth/sign-up' | '/auth/reset') {
  const { i18n } = useTranslation();
  const { serverUrl } = useServices();
  const gate = useGate();
  const [sent, setSent] = useState<{ email: string; ticket: string }>();
  const post = <T>(route: string, data: object) =>
    callServer<T>(serverUrl, { url: route, method: 'POST', data: { ...data, locale: languageOf(i18n.language) } });

  return {
    sentTo: sent?.email,
    async request(email: string) {
      const { ticket } = await post<{ ticket: string }>(url, { email });
      setSent({ email: normaliseEmail(email), ticket });
    },
    async confirm(answer: object) {
      await gate.enter(await post<Account & Tokens>(`${url}/confirm`, { ...answer, ticket: sent?.ticket }));
    },
    startOver: () => setSent(undefined),
  };
}
