import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ask } from '../../../components/prompts';
import { useFarm } from '../../../hooks/useFarm';
import { FormSheet } from '../../account/FormSheet';
import type { EditorProps, SetupEntity } from './SetupList';

type Props = EditorProps<SetupEntity> &
  Pick<ComponentProps<typeof FormSheet>, 'form' | 'onSubmit' | 'children'> & { entity: SetupEntity };

/** The form of one season, operator or asset, with the way to delete it. */
export function SetupSheet({ entity, record, children, ...sheet }: Props) {
  const { t } = useTranslation();
  const { remove } = useFarm();

  async function confirmDelete(id: string, name: string) {
    const question = { title: t('farm.deleteNamed', { name }), text: t(`farm.${entity}.deleteText`) };
    if (!(await ask({ ...question, confirm: t('common.delete'), destructive: true }))) return;
    await remove(entity, id);
    sheet.onClose();
  }

  return (
    <FormSheet title={t(`farm.${entity}.${record ? 'edit' : 'new'}`)} {...sheet}>
      {children}
      {record && (
        <Button
          look="paleDanger"
          icon="trash-outline"
          label={t(`farm.${entity}.delete`)}
          onPress={() => confirmDelete(record.id, record.name)}
        />
      )}
    </FormSheet>
  );
}
