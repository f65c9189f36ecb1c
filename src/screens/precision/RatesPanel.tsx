import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sumBy } from '../../../domain/lists';
import { lineTotal } from '../../../domain/money/cost';
import { colouredZones } from '../../../domain/prescriptions/drawing';
import type { RateMap } from '../../../domain/prescriptions/rate-map';
import type { ControllerFile, Field, Job } from '../../../domain/records';
import type { FileRate } from '../../../domain/records/controller-file';
import { convertRate, type Rate, type RateUnit } from '../../../domain/units';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListCard';
import { Panel } from '../../components/Panel';
import { useFarm } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { RateCheckPill } from '../catalogue/RateCheckPill';
import { RateKey } from './RateKey';
import { useUsage } from './useUsage';
import { ZonesMap } from './ZonesMap';

interface Props {
  file: Pick<ControllerFile, 'format' | 'areaHa' | 'coverage'>;
  column: FileRate;
  job: Job;
  field: Field | undefined;
  /** The rates to draw, and which of their columns this is. */
  map?: RateMap;
  index?: number;
  /** Stands in the map's place. */
  children?: ReactNode;
}

/** Nobody typed an ISOXML file's unit, so its rates are shown in the reader's own. */
const usUnits: Partial<Record<RateUnit, RateUnit>> = { 'L/ha': 'gal/ac', 'kg/ha': 'lb/ac', 'seeds/ha': 'seeds/ac' };

/** One rate column: its map, its totals and its label check. */
export function RatesPanel({ file, column, job, field, map, index = 0, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { can } = useFarm();
  const areaHa = file.areaHa ?? 0;
  const products = useUsage(job, field).usage(column, areaHa);
  const zones = useMemo(() => map && colouredZones(map, index), [map, index]);

  function rateText(rate: Rate, digits = 6) {
    const unit = (file.format === 'isoxml' && format.unitSystem === 'imperial' && usUnits[rate.unit]) || rate.unit;
    return format.rate({ rate: Number((convertRate(rate, unit) ?? 0).toPrecision(digits)), unit });
  }
  const at = (rate: number, digits?: number) => rateText({ rate, unit: column.unit }, digits);
  const total = lineTotal({ rate: column.mean, unit: column.unit }, areaHa, null);
  const priced = products.length > 0 && products.every(({ cost }) => cost !== null);
  const cost = sumBy(products, (product) => product.cost ?? 0);
  const isMix = column.mixedProductIds.length > 0;

  return (
    <Panel icon="flask-outline" title={isMix ? t('precision.tankMix') : (products[0]?.name ?? column.name)}>
      {zones ? <ZonesMap zones={zones} field={file.coverage ? field : undefined} /> : children}
      {map && <RateKey map={map} column={index} label={at} />}
      <Row wrap gap="md" align="flex-start">
        {total && <Fact half label={t('precision.total')} value={format.quantity(total)} />}
        {can('seeMoney') && (
          <Fact half label={t('precision.cost')} value={priced ? format.money(cost) : t('precision.noPrice')} />
        )}
        <Fact half label={t('precision.average')} value={at(column.mean, 4)} />
        <Fact half label={t('precision.area')} value={format.area(areaHa)} />
      </Row>
      {products.map((product, place) => {
        const highest = t('precision.highest', { rate: rateText(product.highest) });
        return (
          <ListRow
            key={place}
            title={isMix ? product.name : highest}
            subtitle={isMix && product.total ? `${format.quantity(product.total)} · ${highest}` : undefined}
          >
            <RateCheckPill check={product.check} />
          </ListRow>
        );
      })}
    </Panel>
  );
}
