import { useTranslation } from 'react-i18next';
import { ask } from '../../components/prompts';
import { useWaitLines } from './useWaitLines';

/** Resolves to whether the user will go to these fields. It asks only when one is closed to entry. */
export function useConfirmEntry() {
  const { t } = useTranslation();
  const waits = useWaitLines();
  return async (fieldIds: string[]): Promise<boolean> => {
    const closed = waits.inForce(fieldIds, 'entry');
    if (!closed) return true;
    return ask({
      icon: 'hand-left-outline',
      title: t('audit.noEntry'),
      text: `${closed}\n\n${t('audit.waits.protection')}`,
      confirm: t('audit.waits.goAnyway'),
      destructive: true,
    });
  };
}
