import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { groundClash, nameClashes } from '../../../domain/imports/boundaries';
import type { Boundary } from '../../../domain/records/parts';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { TextBox } from '../../components/TextBox';
import { useAction } from '../../hooks/useAction';
import { useFarm, useSeason } from '../../hooks/useFarm';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { CropBox } from './CropBox';
import { useNeighbours } from './useNeighbours';

interface Props {
  /** The sheet is open while there is a shape. What was typed is kept while it is closed. */
  shape: { boundary: Boundary; areaHa: number } | undefined;
  onClose(): void;
  /** Runs once the field is stored, before its screen opens. */
  onSaved(): unknown;
  /** What the user should know before saving. */
  children?: ReactNode;
}

/** The last step of driving or drawing a field. */
export function NameFieldSheet({ shape, onClose, onSaved, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { can, save } = useFarm();
  const { season } = useSeason();
  const neighbours = useNeighbours();
  const form = useForm({ name: '', crop: '' }, ({ name }) => ({ name: !name.trim() && t('common.required') }));
  const name = form.values.name.trim();

  const [store, storing] = useAction(async (status: 'draft' | 'active') => {
    if (!form.validate()) return;
    const crop = form.values.crop.trim() || null;
    const { id } = await save('field', { ...shape, name, crop, status, seasonId: season?.id });
    onClose();
    await onSaved();
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('FieldDetail', { fieldId: id });
  });

  if (!shape) return null;
  const clash = !storing && (groundClash(shape, neighbours) ?? nameClashes(neighbours)(name));
  return (
    <Sheet
      title={t('fields.nameIt', { area: format.area(shape.areaHa) })}
      onClose={onClose}
      footer={
        <>
          <Button
            fill
            look={can('editFields') ? 'pale' : 'solid'}
            label={t('fields.saveDraft')}
            onPress={() => store('draft')}
          />
          {can('editFields') && <Button fill label={t('fields.saveActive')} onPress={() => store('active')} />}
        </>
      }
    >
      {children}
      <TextBox label={t('fields.name')} {...form.bind('name')} />
      <CropBox label={t('fields.crop')} {...form.bind('crop')} />
      {clash && <Notice tone="warning" text={t(`fields.clash.${clash.kind}`, { name: clash.name })} />}
    </Sheet>
  );
}
