import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import type { NotificationPermission } from '../../services/notifications';

/** Says when the system will not show notifications, and offers to change that. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const [permission, setPermission] = useState<NotificationPermission>('granted');
  useEffect(() => {
    const check = () => void notifications.permission().then(setPermission);
    check();
    // The user may come back from the system's settings.
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, [notifications]);

  async function turnOn() {
    await notifications.askPermission();
    setPermission(await notifications.permission());
  }
  if (permission === 'granted') return null;
  const { openSettings } = notifications;
  return (
    <Notice
      icon="notifications-off-outline"
      title={t(`notifications.${permission}Title`)}
      text={t(`notifications.${permission}Text`)}
    >
      {permission === 'undecided' ? (
        <Button look="pale" label={t('notifications.turnOn')} onPress={turnOn} />
      ) : (
        openSettings && <Button look="pale" label={t('notifications.openSettings')} onPress={openSettings} />
      )}
    </Notice>
  );
}
