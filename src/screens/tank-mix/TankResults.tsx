import { useTranslation } from 'react-i18next';
import { lineTotal } from '../../../domain/money/cost';
import type { Load, TankPlan } from '../../../domain/tank-mix/plan';
import { FigureCard } from '../../components/FigureCard';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { AmountRow, ProductAmount } from './AmountRow';
import type { TankMix } from './useTankMix';

export function TankResults({ mix: { plan, mixed, keptOut, unread, areaHa } }: { mix: TankMix }) {
  const { t } = useTranslation();
  const format = useFormat();
  const sprays = mixed.length > 0 || !keptOut.length;
  return (
    <>
      {plan && unread.length > 0 && (
        <Notice tone="warning" text={t('tankMix.leftOut', { names: unread.map((line) => line.name).join(', ') })} />
      )}
      {sprays && !plan && <Notice text={t('tankMix.waiting')} />}
      {sprays && plan?.overfilled && <Notice tone="error" text={t('tankMix.overfilled')} />}
      {sprays && plan && !plan.overfilled && <Tanks plan={plan} lines={mixed} />}
      {!!areaHa && keptOut.length > 0 && (
        <Panel
          icon="cube-outline"
          title={t('tankMix.keptOut')}
          hint={t('tankMix.keptOutHint')}
          aside={<Pill label={format.area(areaHa)} />}
        >
          {keptOut.map((line) => (
            <ProductAmount key={line.key} line={line} amount={lineTotal(line, areaHa, null)} />
          ))}
        </Panel>
      )}
    </>
  );
}

function Tanks({ plan: { tanks, fullTanks, full, last, total }, lines }: { plan: TankPlan; lines: TankMix['mixed'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const panel = (icon: IconName, title: string, load: Load, hint?: string) => (
    <Panel icon={icon} title={title} hint={hint} aside={<Pill label={format.area(load.areaHa)} />}>
      {lines.map((line, index) => (
        <ProductAmount key={line.key} line={line} amount={load.products[index]} />
      ))}
      <AmountRow
        name={t(load === total ? 'tankMix.totalMix' : 'tankMix.fillTo')}
        amount={format.measure('volume', load.mixL, 1)}
      />
    </Panel>
  );
  return (
    <>
      <Row wrap>
        <FigureCard icon="water-outline" tone="teal" label={t('tankMix.tanks')} value={format.number(tanks)} />
        <FigureCard icon="map-outline" label={t('tankMix.areaPerTank')} value={format.area(full.areaHa)} />
      </Row>
      {fullTanks > 0 &&
        panel(
          'beaker',
          t('tankMix.fullTank'),
          full,
          t(fullTanks === tanks ? 'tankMix.allFull' : 'tankMix.mixTimes', { count: fullTanks }),
        )}
      {fullTanks < tanks && panel('beaker-outline', t(fullTanks ? 'tankMix.lastTank' : 'tankMix.onlyTank'), last)}
      {tanks > 1 && panel('layers-outline', t('tankMix.wholeJob'), total)}
      <Text kind="small" colour="soft" centred>
        {t('tankMix.followLabel')}
      </Text>
    </>
  );
}
