import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from '../components/prompts';

/** Asks before a screen with unsaved typing is left. Call the returned function after saving, to leave freely. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (!released.current) {
      const question = {
        title: t('common.leaveTitle'),
        text: t('common.leaveText'),
        confirm: t('common.discard'),
        cancel: t('common.keepEditing'),
      };
      if (!(await ask({ ...question, destructive: true }))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return () => void (released.current = true);
}
