import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { checkLine, labelRange } from '../../../domain/jobs/rate-check';
import type { Product } from '../../../domain/records';
import { IconButton } from '../../components/Button';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import type { Format } from '../../i18n/format';
import { colours, space } from '../../theme';
import { rangeText } from './product-text';
import { RateCheckPill } from './RateCheckPill';
import { RateInput, readRate, type TypedRate } from './RateInput';

export interface TypedLine extends TypedRate {
  key: number;
  /** Blank for a product that is in no catalogue. */
  productId: string;
  name: string;
  seedsPerBag: number | null;
}

export const addLine = <L extends TypedLine>(
  lines: readonly L[],
  { id, name, unit, seedsPerBag }: Pick<Product, 'id' | 'name' | 'unit' | 'seedsPerBag'>,
) => [...lines, { key: (lines.at(-1)?.key ?? 0) + 1, productId: id, name, seedsPerBag, rate: '', unit }];

/** The lines whose rates can be read, with those rates as numbers. */
export const readLines = <L extends TypedLine>(format: Format, lines: readonly L[]) =>
  lines.flatMap((line) => {
    const { rate: _typed, ...rest } = line;
    const { value } = readRate(format, line);
    return value === null ? [] : [{ ...rest, rate: value }];
  });

interface Props<L> {
  lines: readonly L[];
  onChange(lines: L[]): void;
  waterRateLha: number | null;
  crops?: (string | null)[];
  errorOf(line: L): string | undefined;
  /** More controls at the foot of a line. */
  extra?(line: L, change: (change: Partial<L>) => void): ReactNode;
}

/** Products with their rates, each checked against its label as it is typed. */
export function ProductLines<L extends TypedLine>({
  lines,
  onChange,
  waterRateLha,
  crops = [],
  errorOf,
  extra,
}: Props<L>) {
  const { t } = useTranslation();
  const format = useFormat();
  const products = useTable('product');
  const rates = readLines<TypedLine>(format, lines);

  return lines.map((line) => {
    const product = products.get(line.productId);
    const rate = rates.find(({ key }) => key === line.key);
    const change = (changed: Partial<L> | TypedRate) =>
      onChange(lines.map((other) => (other === line ? { ...line, ...changed } : other)));
    const range =
      product && crops.length < 2 && rangeText(t, format, labelRange(product, crops[0] ?? null), product.unit);
    const note = line.productId && !product ? t('catalogue.notOnFarm') : range && t('catalogue.labelRange', { range });
    return (
      <Stack key={line.key} role="group" aria-label={line.name} gap="sm" style={styles.line}>
        <Row>
          <Stack fill gap="none">
            <Text kind="strong">{line.name}</Text>
            {!!note && (
              <Text kind="small" colour="soft">
                {note}
              </Text>
            )}
          </Stack>
          <IconButton
            icon="close"
            colour={colours.muted}
            label={t('catalogue.removeLine', { name: line.name })}
            onPress={() => onChange(lines.filter((other) => other !== line))}
          />
        </Row>
        <RateInput value={line} onChange={change} error={errorOf(line)} product={product ?? line} />
        {rate && <RateCheckPill check={checkLine(rate, { lines: rates, waterRateLha }, product, crops)} />}
        {extra?.(line, change)}
      </Stack>
    );
  });
}

const styles = StyleSheet.create({
  line: { paddingBottom: space.md, borderBottomWidth: 1, borderColor: colours.border },
});
