import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Field } from '../../../domain/records';
import { Button } from '../../components/Button';
import { flash } from '../../components/prompts';
import { useFarm } from '../../hooks/useFarm';

/** The next step on a field: start the job that this role writes, or first make the field active. */
export function NextStepButton({ field: { id, status } }: { field: Field }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can, save } = useFarm();

  async function activate() {
    await save('field', { id, status: 'active' });
    flash(t('fields.activated'));
  }

  if (status === 'active') {
    const stage = can('recommend') ? 'recommendation' : 'observation';
    const start = () => navigation.navigate('JobEditor', { start: { stage, fieldIds: [id] } });
    return <Button fill label={t(`fields.new.${stage}`)} onPress={start} />;
  }
  if (!can('editFields')) return null;
  return (
    <Button
      fill
      icon="checkmark"
      label={t(status === 'draft' ? 'fields.activate' : 'fields.restore')}
      onPress={activate}
    />
  );
}
