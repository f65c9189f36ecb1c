import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { documentCategories, type DocumentCategory } from '../../../domain/records/document';
import { matcher } from '../../../domain/search';
import { Blank } from '../../components/Blank';
import { CardList } from '../../components/CardList';
import { Chip, ChipStrip } from '../../components/Chip';
import { ListCard } from '../../components/ListCard';
import { SearchBox } from '../../components/TextBox';
import { toggled } from '../../components/Tick';
import { useTable } from '../../hooks/useFarm';
import { newestFirst, useTieName } from './document-looks';
import { DocumentOptions } from './DocumentOptions';
import { DocumentRow } from './DocumentRow';

/** All of the farm's documents, newest first. */
export function DocumentList({ tabs }: { tabs: ReactNode }) {
  const { t } = useTranslation();
  const table = useTable('document');
  const tieName = useTieName();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<DocumentCategory[]>([]);
  const [optionsId, setOptionsId] = useState<string>();
  const withOptions = table.get(optionsId);

  const sorted = useMemo(() => [...table.all()].sort(newestFirst), [table]);
  const found = useMemo(() => {
    const matches = matcher(query);
    const names = new Map(documentCategories.map((name) => [name, t(`library.documents.categories.${name}`)]));
    return sorted.filter((one) => matches(`${one.title} ${one.fileName} ${names.get(one.category)} ${tieName(one)}`));
  }, [sorted, query, t, tieName]);
  const chips = documentCategories
    .map((category) => ({ category, count: found.filter((document) => document.category === category).length }))
    .filter(({ category, count }) => count || chosen.includes(category));

  return (
    <>
      <CardList
        items={chosen.length ? found.filter((document) => chosen.includes(document.category)) : found}
        keyOf={(document) => document.id}
        render={(document) => <DocumentRow as={ListCard} document={document} onOptions={setOptionsId} />}
        controls={
          <>
            {tabs}
            <SearchBox label={t('library.documents.search')} value={query} onChange={setQuery} />
            {chips.length > 0 && (
              <ChipStrip>
                {chips.map(({ category, count }) => (
                  <Chip
                    key={category}
                    label={t(`library.documents.categories.${category}`)}
                    count={count}
                    chosen={chosen.includes(category)}
                    onPress={() => setChosen(toggled(chosen, category))}
                  />
                ))}
              </ChipStrip>
            )}
          </>
        }
        empty={
          sorted.length ? (
            <Blank
              icon="search-outline"
              tone="neutral"
              title={t('common.noMatches')}
              text={t('library.documents.noMatches')}
            />
          ) : (
            <Blank
              icon="folder-open-outline"
              title={t('library.documents.emptyTitle')}
              text={t('library.documents.emptyText')}
            />
          )
        }
      />
      {withOptions && <DocumentOptions document={withOptions} onClose={() => setOptionsId(undefined)} />}
    </>
  );
}
