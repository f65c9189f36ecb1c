import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { byName, matcher } from '../../../domain/search';
import { Blank } from '../../components/Blank';
import { Button, FloatingButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Page } from '../../components/Page';
import { SyncPill } from '../../components/Pill';
import { SearchBox } from '../../components/TextBox';
import { useFarm, useTable } from '../../hooks/useFarm';
import { ProductCard } from './ProductCard';

export function ProductsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayEdit = useFarm().can('editProducts');
  const table = useTable('product');
  const [query, setQuery] = useState('');
  const all = useMemo(() => [...table.all()].sort(byName), [table]);
  const matches = matcher(query);
  const openImport = () => navigation.navigate('ImportProducts');

  return (
    <Page
      body="list"
      title={t('catalogue.products')}
      actions={
        mayEdit && (
          <Button
            look="plain"
            icon="document-attach-outline"
            label={t('catalogue.import.action')}
            onPress={openImport}
          />
        )
      }
      floating={
        mayEdit && (
          <FloatingButton label={t('catalogue.product.new')} onPress={() => navigation.navigate('ProductEditor')} />
        )
      }
    >
      <CardList
        items={all.filter((product) =>
          matches(`${product.name} ${product.activeIngredient} ${product.registrationNumber}`),
        )}
        keyOf={(product) => product.id}
        controls={
          all.length > 0 && <SearchBox label={t('catalogue.searchProducts')} value={query} onChange={setQuery} />
        }
        render={(product) => (
          <ProductCard
            product={product}
            onPress={() => navigation.navigate('ProductEditor', { productId: product.id })}
          >
            <SyncPill state={table.syncState(product.id)} />
          </ProductCard>
        )}
        empty={
          all.length ? (
            <Blank icon="search-outline" title={t('common.noMatches')} text={t('catalogue.noMatchesText')} />
          ) : (
            <Blank
              icon="flask-outline"
              title={t('catalogue.product.emptyTitle')}
              text={t(mayEdit ? 'catalogue.product.emptyText' : 'catalogue.product.emptyReadOnly')}
            >
              {mayEdit && <Button look="pale" label={t('catalogue.import.title')} onPress={openImport} />}
            </Blank>
          )
        }
      />
    </Page>
  );
}
