import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Sum } from '../../../domain/money/cost';
import type { MoneyFigure } from '../../../domain/money/economics';
import { Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { colours, space } from '../../theme';
import { useEconomicsFormat } from './useEconomicsFormat';

interface Figure {
  sum: Sum | null;
  areaHa: number;
  note?: string;
}

/** The plan beside what happened: revenue, less cost, gives gross margin. */
export function MarginTable({ figureOf }: { figureOf(name: MoneyFigure): Figure }) {
  const { t } = useTranslation();
  const cells = (...names: MoneyFigure[]) => names.map((name) => <Cell key={name} name={name} {...figureOf(name)} />);
  return (
    <Stack>
      <Row align="flex-start">{cells('plannedRevenue', 'actualRevenue')}</Row>
      <Row align="flex-start">{cells('plannedCost', 'costToDate')}</Row>
      <Row align="flex-start" style={styles.result}>
        {cells('plannedMargin', 'actualMargin')}
      </Row>
      {figureOf('costToDate').sum?.complete === false && (
        <Notice tone="warning" title={t('economics.incompleteTitle')} text={t('economics.incompleteText')} />
      )}
    </Stack>
  );
}

function Cell({ name, sum, areaHa, note }: Figure & { name: MoneyFigure }) {
  const { t } = useTranslation();
  const show = useEconomicsFormat();
  const label = t(`economics.figures.${name}`);
  const isMargin = name === 'plannedMargin' || name === 'actualMargin';
  const write = isMargin ? show.margin : show.cost;
  return (
    <Stack fill gap="none" role="group" aria-label={label}>
      <Text kind="small" colour="muted">
        {label}
      </Text>
      <Text kind={isMargin ? 'heading' : 'body'} colour={sum && sum.amount < 0 ? 'error' : 'text'}>
        {write(sum)}
      </Text>
      {!!sum?.amount && (
        <Text kind="small" colour="soft">
          {write(sum, areaHa)}
        </Text>
      )}
      {!!note && (
        <Text kind="small" colour="muted">
          {note}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  result: { paddingTop: space.md, borderTopWidth: 1, borderColor: colours.border },
});
