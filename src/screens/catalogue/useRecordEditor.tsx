import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Payload, RecordOf } from '../../../domain/records';
import { Button, IconButton } from '../../components/Button';
import { ask, flash } from '../../components/prompts';
import { useFarm } from '../../hooks/useFarm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { colours } from '../../theme';

interface Form<E extends 'product' | 'template'> {
  changed: boolean;
  /** What to save, or null after showing what is wrong. */
  read(): Partial<Payload<E>> | null;
}

/** The Page props that save, cancel and delete a product or a template. */
export function useRecordEditor<E extends 'product' | 'template'>(
  entity: E,
  opened: RecordOf<E> | undefined,
  form: Form<E>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { save, remove } = useFarm();
  const release = useLeaveGuard(form.changed);
  const kind: 'product' | 'template' = entity;

  function leave(message: string) {
    flash(message);
    release();
    navigation.goBack();
  }

  async function submit() {
    const content = form.read();
    if (!content) return;
    await save(entity, { ...content, id: opened?.id, version: opened?.version });
    leave(t(`catalogue.${kind}.saved`));
  }

  async function confirmDelete({ id, name }: RecordOf<E>) {
    const question = { title: t('catalogue.deleteTitle', { name }), text: t(`catalogue.${kind}.deleteText`) };
    if (!(await ask({ ...question, confirm: t('common.delete'), destructive: true }))) return;
    await remove(entity, id);
    leave(t(`catalogue.${kind}.deleted`));
  }

  return {
    title: t(`catalogue.${kind}.${opened ? 'edit' : 'new'}`),
    actions: opened && (
      <IconButton
        icon="trash-outline"
        colour={colours.error}
        label={t(`catalogue.${kind}.delete`)}
        onPress={() => confirmDelete(opened)}
      />
    ),
    footer: (
      <>
        <Button fill look="pale" label={t('common.cancel')} onPress={navigation.goBack} />
        <Button fill label={t('common.save')} onPress={submit} />
      </>
    ),
  };
}
