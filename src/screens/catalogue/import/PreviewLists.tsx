import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductPreview, RowProblem } from '../../../../domain/products/import';
import type { planImport, PlannedProduct } from '../../../../domain/products/plan-import';
import { Blank } from '../../../components/Blank';
import { CardList } from '../../../components/CardList';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Sheet } from '../../../components/Sheet';
import { explainProblem } from '../../../i18n/explain';
import { ProductCard } from '../ProductCard';
import { ProductFacts } from '../ProductFacts';

const tones = { added: 'success', updated: 'info', unchanged: 'neutral' } as const;

/** Each product as it will stand after the import. */
export function PlannedList({ planned }: { planned: PlannedProduct[] }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<PlannedProduct['product']>();
  return (
    <>
      <CardList
        items={planned}
        keyOf={({ product }) => product.name}
        empty={
          <Blank icon="grid-outline" title={t('catalogue.import.noneTitle')} text={t('catalogue.import.noneText')} />
        }
        render={({ product, outcome }) => (
          <ProductCard product={product} onPress={() => setOpened(product)}>
            <Pill tone={tones[outcome]} label={t(`catalogue.import.outcomes.${outcome}`)} />
          </ProductCard>
        )}
      />
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(undefined)}>
          <ProductFacts product={opened} />
        </Sheet>
      )}
    </>
  );
}

export function ProblemList({
  preview,
  refused,
}: {
  preview: ProductPreview;
  refused: ReturnType<typeof planImport>['refused'];
}) {
  const { t } = useTranslation();
  const ofRow =
    (tone: 'warning' | 'info') =>
    ({ row, name, reason, ...rest }: RowProblem) => ({ tone, row, name, problem: { ...rest, message: reason } });
  const items = [
    ...refused.map((each) => ({ ...each, tone: 'warning' as const, row: 0 })),
    ...preview.skipped.map(ofRow('warning')),
    ...preview.warnings.map(ofRow('info')),
  ];
  return (
    <CardList
      items={items}
      keyOf={({ row, name }) => `${row} ${name}`}
      empty={<Blank icon="checkmark-outline" title={t('catalogue.import.noProblems')} />}
      render={({ tone, row, name, problem }) => (
        <Notice
          tone={tone}
          title={[row && t('catalogue.import.row', { row }), name].filter(Boolean).join(' · ')}
          text={explainProblem(problem)}
        />
      )}
    />
  );
}
