import { useMemo } from 'react';
import { fold } from '../../../domain/search';
import { Chip, ChipStrip } from '../../components/Chip';
import { Stack } from '../../components/Layout';
import { TextBox } from '../../components/TextBox';
import { useTable } from '../../hooks/useFarm';

const MOST_SUGGESTIONS = 10;

/** A crop's name, with the farm's other crops a tap away until it names one of them. */
export function CropBox({ label, value, onChange }: { label: string; value: string; onChange(crop: string): void }) {
  const fields = useTable('field');
  const known = useMemo(() => {
    const crops = fields.all().flatMap((field) => [field, ...field.otherCrops].flatMap(({ crop }) => crop || []));
    return new Map([...new Set(crops)].map((crop) => [fold(crop), crop]));
  }, [fields]);
  const typed = fold(value);
  const suggestions = known.has(typed) ? [] : [...known].filter(([folded]) => folded.includes(typed));

  return (
    <Stack gap="none">
      <TextBox label={label} value={value} onChange={onChange} />
      <ChipStrip>
        {suggestions.slice(0, MOST_SUGGESTIONS).map(([folded, crop]) => (
          <Chip key={folded} label={crop} chosen={false} onPress={() => onChange(crop)} />
        ))}
      </ChipStrip>
    </Stack>
  );
}
