import type { Option } from '../../components/Choice';
import { Stack } from '../../components/Layout';
import { Tick } from '../../components/Tick';

interface Props<T> {
  /** Given to screen readers only. */
  label: string;
  options: Option<T>[];
  value: T | null;
  onChange(value: NoInfer<T>): void;
}

/** One of a few choices, all in view. */
export function Radios<T extends string>({ label, options, value, onChange }: Props<T>) {
  return (
    <Stack role="radiogroup" aria-label={label} gap="none">
      {options.map((option) => (
        <Tick
          {...option}
          key={option.value}
          role="radio"
          value={option.value === value}
          onChange={() => onChange(option.value)}
        />
      ))}
    </Stack>
  );
}
