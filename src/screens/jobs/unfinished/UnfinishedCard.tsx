import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/ListCard';
import { useUnfinishedForms } from './useUnfinishedForms';

/** The way back to the last form that the app was closed on. Nothing if there is none. */
export function UnfinishedCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = Object.values(useUnfinishedForms().forms ?? {}).at(-1);
  if (!form) return null;
  return (
    <ListCard
      icon="time-outline"
      tone="warning"
      title={t('jobs.unfinished.continue')}
      subtitle={form.label}
      onPress={() => navigation.dispatch(StackActions.push(form.route.name, form.route.params))}
    />
  );
}
