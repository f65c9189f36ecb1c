import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sheetKinds, sheetOf, sheetsOf, type SheetKind } from '../../../domain/library';
import type { Product } from '../../../domain/records';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useTable } from '../../hooks/useFarm';
import { colours, radii, sizes, space, tones } from '../../theme';
import { copyLooks, useCopy } from './useCopy';

export const sheetIcons = { label: 'document-text-outline', sds: 'shield-checkmark-outline' } as const;

/** Opens a product's label or safety data sheet in one tap. It is nothing for a product that has neither. */
export function ProductDocButtons({ productId }: { productId: string }) {
  const product = useTable('product').get(productId);
  if (!product || !sheetsOf(product).length) return null;
  return (
    <Row wrap style={styles.row}>
      {sheetKinds.map((kind) => (
        <SheetButton key={kind} product={product} kind={kind} />
      ))}
    </Row>
  );
}

function SheetButton({ product, kind }: { product: Product; kind: SheetKind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paper = sheetOf(product, kind);
  const { state } = useCopy(paper ? [paper] : []);
  if (!paper) return null;
  const { icon, tone } = copyLooks[state];
  const name = t(`library.sheetOf.${kind}`, { name: product.name });
  return (
    <Tappable
      aria-label={state === 'downloaded' ? t('library.downloadedNamed', { name }) : name}
      onPress={() => navigation.navigate('ProductSheet', { productId: product.id, kind })}
      style={styles.target}
    >
      <Row gap="xs" style={styles.button}>
        <Icon name={sheetIcons[kind]} size={18} colour={colours.primaryDark} />
        <Text kind="label" tone="primary" style={styles.label}>
          {t(`library.sheets.${kind}`)}
        </Text>
        <Icon name={icon} size={sizes.smallIcon} colour={tones[tone].ink} />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, rowGap: 0 },
  target: { minHeight: sizes.touch, maxWidth: '100%', justifyContent: 'center' },
  button: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colours.borderStrong,
    backgroundColor: colours.card,
  },
  label: { flexShrink: 1 },
});
