import { useTranslation } from 'react-i18next';
import { sheetOf, type SheetKind } from '../../../domain/library';
import { PDF } from '../../../domain/media';
import { GonePage } from '../../components/GonePage';
import { useTable } from '../../hooks/useFarm';
import type { ScreenProps } from '../../navigation/types';
import { PaperPage } from './PaperPage';

export function ProductSheetScreen({ route }: ScreenProps<{ productId: string; kind: SheetKind }>) {
  const { t } = useTranslation();
  const { productId, kind } = route.params;
  const product = useTable('product').get(productId);
  const paper = product && sheetOf(product, kind);
  if (!paper) return <GonePage title={t('common.tabs.library')} />;
  const subtitle = t(`library.sheets.${kind}`);
  return (
    <PaperPage
      paper={paper}
      title={product.name}
      subtitle={subtitle}
      fileName={`${product.name} - ${subtitle}.pdf`}
      mimeType={PDF}
    />
  );
}
