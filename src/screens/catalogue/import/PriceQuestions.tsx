import { useTranslation } from 'react-i18next';
import type { PlannedProduct, PriceChoices } from '../../../../domain/products/plan-import';
import { Panel } from '../../../components/Panel';
import { Tick } from '../../../components/Tick';
import { useFarm } from '../../../hooks/useFarm';

interface Props {
  unclear: PlannedProduct[];
  /** Currencies in the file other than the farm's. */
  foreign: string[];
  value: PriceChoices;
  onChange(choice: PriceChoices): void;
}

/** What a file leaves open about its prices. A guess could be wrong a thousandfold, so the user is asked. */
export function PriceQuestions({ unclear: [example], foreign, value, onChange }: Props) {
  const { t } = useTranslation();
  const { currency } = useFarm().farm;
  return (
    <>
      {foreign.length > 0 && (
        <Panel
          icon="cash-outline"
          title={t('catalogue.import.foreignTitle')}
          hint={t('catalogue.import.foreignText', { foreign: foreign.join(', '), currency })}
        >
          <Tick
            label={t('catalogue.import.usePrices', { currency })}
            value={!value.leaveOut}
            onChange={(use) => onChange({ leaveOut: !use })}
          />
        </Panel>
      )}
      {example && (
        <Panel
          icon="pricetag-outline"
          title={t('catalogue.import.unclearTitle')}
          hint={t('catalogue.import.unclearText', { name: example.product.name })}
        >
          {(['tradeUnit', 'rateUnit'] as const).map((per) => (
            <Tick
              key={per}
              role="radio"
              label={t(`catalogue.import.per.${per}`)}
              value={value.per === per}
              onChange={() => onChange({ per })}
            />
          ))}
        </Panel>
      )}
    </>
  );
}
