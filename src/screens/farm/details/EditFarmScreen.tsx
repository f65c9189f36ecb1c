import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Page } from '../../../components/Page';
import { ask } from '../../../components/prompts';
import { useFarm, useTable } from '../../../hooks/useFarm';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServerChange } from '../../account/useServerChange';
import { FarmFields } from './FarmFields';
import { useFarmForm } from './useFarmForm';

export function EditFarmScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { farm } = useFarm();
  const fields = useTable('field').all();
  const change = useServerChange();
  const form = useFarmForm(farm);
  const release = useLeaveGuard(form.changed);

  async function save() {
    if (!form.validate()) return;
    const { currency } = form.values;
    const question = {
      title: t('farm.currencyTitle', { currency }),
      text: t('farm.currencyText'),
      confirm: t('farm.currencyConfirm'),
    };
    if (currency !== farm.currency && !(await ask({ ...question, icon: 'cash-outline' }))) return;
    await change('PATCH', `/farms/${farm.id}`, form.payload());
    release();
    navigation.goBack();
  }

  return (
    <Page
      title={t('farm.edit')}
      subtitle={farm.name}
      footer={
        <>
          <Button fill look="pale" label={t('common.cancel')} onPress={navigation.goBack} />
          <Button fill label={t('common.save')} onPress={save} />
        </>
      }
    >
      <FarmFields form={form} fields={fields} />
    </Page>
  );
}
