import { useTranslation } from 'react-i18next';
import type { Field } from '../../../domain/records';
import type { RateUnit } from '../../../domain/units';
import { Choice } from '../../components/Choice';
import { Panel } from '../../components/Panel';
import { TextBox } from '../../components/TextBox';
import { useFormat } from '../../hooks/useFormat';
import { unitsLike } from './targets';

interface Bound<T, Shown = T> {
  value: Shown;
  onChange(value: T): void;
  error?: string;
}

export function FieldChoice({ fields, ...bound }: Bound<string> & { fields: Field[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const options = fields.map(({ id, name, areaHa }) => ({ value: id, label: name, detail: format.area(areaHa) }));
  return <Choice label={t('precision.field')} options={options} {...bound} />;
}

export function UnitChoice({ like, ...bound }: Bound<RateUnit, RateUnit | null> & { like: RateUnit; hint?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const options = unitsLike(like).map((value) => ({ value, label: format.unit(value) }));
  return <Choice label={t('precision.unit')} options={options} {...bound} />;
}

export function ReasonPanel(bound: Bound<string>) {
  const { t } = useTranslation();
  return (
    <Panel icon="alert-circle-outline" title={t('precision.aboveLabel')} hint={t('precision.reasonHint')}>
      <TextBox multiline label={t('precision.reason')} {...bound} />
    </Panel>
  );
}
