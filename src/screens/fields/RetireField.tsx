import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Field } from '../../../domain/records';
import { actualsTag } from '../../../domain/rules/job-tags';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ask, flash } from '../../components/prompts';
import { Text } from '../../components/Text';
import { useFarm, useTable } from '../../hooks/useFarm';

/** Archives a field, or deletes one on which nothing has been applied. */
export function RetireField({ field: { id, name, status } }: { field: Field }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can, save, remove } = useFarm();
  const hasActuals = useTable('job').tagged(actualsTag(id)).length > 0;

  async function archive() {
    const question = { title: t('fields.archiveTitle', { name }), text: t('fields.archiveText') };
    if (await ask({ ...question, icon: 'archive-outline', confirm: t('fields.archive') })) {
      await save('field', { id, status: 'archived' });
    }
  }

  async function erase() {
    const question = { title: t('fields.deleteTitle', { name }), text: t('fields.deleteText') };
    if (!(await ask({ ...question, icon: 'trash-outline', confirm: t('common.delete'), destructive: true }))) return;
    await remove('field', id);
    navigation.goBack();
    flash(t('fields.deleted'));
  }

  return (
    <>
      <Row wrap align="stretch">
        {can('editFields') && status !== 'archived' && (
          <Button fill look="pale" icon="archive-outline" label={t('fields.archiveField')} onPress={archive} />
        )}
        {!hasActuals && (
          <Button fill look="paleDanger" icon="trash-outline" label={t('fields.deleteField')} onPress={erase} />
        )}
      </Row>
      {hasActuals && (
        <Text kind="small" colour="muted" centred>
          {t('fields.keptForRecords')}
        </Text>
      )}
    </>
  );
}
