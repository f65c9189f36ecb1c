import type { DateInputProps } from '../../src/services/device';
import { colours, fonts, sizes, space, typeScale } from '../../src/theme';

export function DateInput({ label, mode, value, onChange }: DateInputProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value ?? ''}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={(event) => onChange(event.target.value || null)}
      style={style}
    />
  );
}

const style = {
  flex: 1,
  minWidth: 0,
  height: sizes.touch,
  padding: `0 ${space.md}px`,
  border: 0,
  background: 'none',
  color: colours.text,
  fontFamily: fonts.regular,
  fontSize: typeScale.body.fontSize,
};
