import { useTranslation } from 'react-i18next';
import { Chip, ChipStrip } from '../../components/Chip';
import { Row } from '../../components/Layout';

interface Props {
  labels: string[];
  value: string | undefined;
  onChange(label: string): void;
}

export function MeasureChips({ labels, value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <ChipStrip>
      <Row role="radiogroup" aria-label={t('layers.nutrient')}>
        {labels.map((label) => (
          <Chip key={label} role="radio" label={label} chosen={label === value} onPress={() => onChange(label)} />
        ))}
      </Row>
    </ChipStrip>
  );
}
