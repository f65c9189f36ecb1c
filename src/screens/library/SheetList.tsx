import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sheetsOf } from '../../../domain/library';
import type { Product } from '../../../domain/records';
import { mayEditProduct } from '../../../domain/rules/catalogue';
import { byName, matcher } from '../../../domain/search';
import { Blank } from '../../components/Blank';
import { Button, IconButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Row, Stack } from '../../components/Layout';
import { ListRow } from '../../components/ListCard';
import { cardStyles } from '../../components/Panel';
import { SyncPill } from '../../components/Pill';
import { SearchBox } from '../../components/TextBox';
import { useFarm, useTable } from '../../hooks/useFarm';
import { space } from '../../theme';
import { AttachSheet } from './AttachSheet';
import { CopyPill } from './CopyPill';
import { KeepButton } from './KeepButton';
import { OpenJobsDownload } from './OpenJobsDownload';
import { ProductDocButtons } from './ProductDocButtons';

const lacksSheets = (product: Product) => Number(!product.labelDocKey && !product.sdsDocKey);

/** Every product's label and safety data sheet. */
export function SheetList({ tabs }: { tabs: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useFarm();
  const table = useTable('product');
  const [query, setQuery] = useState('');
  const [attaching, setAttaching] = useState<Product>();
  const sorted = useMemo(
    () => [...table.all()].sort((a, b) => lacksSheets(a) - lacksSheets(b) || byName(a, b)),
    [table],
  );
  const found = useMemo(() => {
    const matches = matcher(query);
    return sorted.filter((product) => matches(`${product.name} ${product.activeIngredient}`));
  }, [sorted, query]);

  return (
    <>
      <CardList
        items={found}
        keyOf={(product) => product.id}
        render={(product) => <SheetCard product={product} onAttach={setAttaching} />}
        controls={
          <>
            {tabs}
            <SearchBox label={t('library.search')} value={query} onChange={setQuery} />
            {!query && <OpenJobsDownload />}
          </>
        }
        empty={
          sorted.length ? (
            <Blank icon="search-outline" tone="neutral" title={t('common.noMatches')} text={t('library.noMatches')} />
          ) : (
            <Blank icon="library-outline" title={t('library.emptyTitle')} text={t('library.emptyText')}>
              {can('editProducts') && (
                <Button
                  icon="add"
                  label={t('library.addProduct')}
                  onPress={() => navigation.navigate('ProductEditor', {})}
                />
              )}
            </Blank>
          )
        }
      />
      {attaching && <AttachSheet product={attaching} onClose={() => setAttaching(undefined)} />}
    </>
  );
}

function SheetCard({ product, onAttach }: { product: Product; onAttach(product: Product): void }) {
  const { t } = useTranslation();
  const { actor, farm } = useFarm();
  const syncState = useTable('product').syncState(product.id);
  const papers = sheetsOf(product);
  const { name } = product;
  return (
    <Stack role="group" aria-label={name} gap="xs" style={[cardStyles.card, styles.card]}>
      <ListRow
        icon="flask-outline"
        tone={papers.length ? 'primary' : 'neutral'}
        title={name}
        subtitle={[product.activeIngredient, !papers.length && t('library.noSheets')].filter(Boolean).join('\n')}
        aside={
          <>
            {mayEditProduct(actor, product, farm) && (
              <IconButton
                icon="attach-outline"
                label={t('library.attach.named', { name })}
                onPress={() => onAttach(product)}
              />
            )}
            {papers.length > 0 && <KeepButton name={name} papers={papers} />}
          </>
        }
      />
      <ProductDocButtons productId={product.id} />
      <Row wrap>
        <CopyPill papers={papers} />
        <SyncPill state={syncState} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md, paddingRight: space.xs, paddingBottom: space.sm } });
