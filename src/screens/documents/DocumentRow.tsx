import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dateIn } from '../../../domain/dates';
import { paperOf } from '../../../domain/library';
import type { FarmDocument } from '../../../domain/records';
import { IconButton } from '../../components/Button';
import { IconFact } from '../../components/Fact';
import type { ListRow } from '../../components/ListCard';
import { SyncPill } from '../../components/Pill';
import { useFarm, useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { CopyPill } from '../library/CopyPill';
import { categoryLooks, useTieName } from './document-looks';

interface Props {
  document: FarmDocument;
  /** ListRow inside a panel, ListCard in a list. */
  as: typeof ListRow;
  onOptions(documentId: string): void;
}

export function DocumentRow({ document, as: Frame, onOptions }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { farm } = useFarm();
  const tieName = useTieName();
  const syncState = useTable('document').syncState(document.id);
  return (
    <Frame
      {...categoryLooks[document.category]}
      title={document.title}
      subtitle={`${t(`library.documents.categories.${document.category}`)} · ${tieName(document)}`}
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
      aside={
        <IconButton
          icon="ellipsis-vertical"
          label={t('library.documents.options', { name: document.title })}
          onPress={() => onOptions(document.id)}
        />
      }
    >
      <IconFact icon="calendar-outline" text={format.date(dateIn(farm.timeZone, document.createdAt))} />
      {syncState === 'synced' ? <CopyPill papers={[paperOf(document)]} /> : <SyncPill state={syncState} />}
    </Frame>
  );
}
