import { useTranslation } from 'react-i18next';
import { ask } from '../../components/prompts';
import { useGate } from '../../hooks/useServices';
import { useOutbox } from '../../hooks/useSession';
import { countRecords } from '../../sync/status';

/** Signs out, asking first if anything is unsent. */
export function useSignOut() {
  const { t } = useTranslation();
  const gate = useGate();
  const count = countRecords(useOutbox());
  return async () => {
    const question = {
      title: t('account.unsentTitle', { count }),
      text: t('account.unsentText'),
      confirm: t('account.signOut'),
      destructive: true,
    };
    if (!count || (await ask(question))) await gate.signOut();
  };
}
