import { useTranslation } from 'react-i18next';
import { unitSystems, type UnitSystem } from '../../../domain/units';
import { Radios } from './Radios';

export function UnitsChoice({ value, onChange }: { value: UnitSystem; onChange(value: UnitSystem): void }) {
  const { t } = useTranslation();
  const options = unitSystems.map((system) => ({
    value: system,
    label: t(`account.units.${system}`),
    detail: t(`account.units.${system}Detail`),
  }));
  return <Radios label={t('account.units.title')} options={options} value={value} onChange={onChange} />;
}
