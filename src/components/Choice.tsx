import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { matcher } from '../../domain/search';
import { colours, radii, sizes, space } from '../theme';
import { Icon } from './Icon';
import { boxStyles, Labelled, type LabelledProps } from './Labelled';
import { Row, Stack } from './Layout';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { SearchBox } from './TextBox';

export interface Option<T> {
  value: T;
  label: string;
  /** A second line, which search also looks in. */
  detail?: string;
}

interface Props<T> extends LabelledProps {
  options: Option<T>[];
  value: T | null;
  onChange(value: NoInfer<T>): void;
  placeholder?: string;
  /** Long lists are searchable anyway. */
  searchable?: boolean;
}

const LONG_LIST = 8;

export const wordsOf = ({ label, detail = '' }: Option<string>) => `${label} ${detail}`;

/** One of a list, which opens in a sheet. */
export function Choice<T extends string>(props: Props<T>) {
  const { label, hint, error, fill, options, value, placeholder } = props;
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('common.choose');
  return (
    <Labelled label={label} hint={hint} error={error} fill={fill}>
      <Stack role="group" aria-label={label}>
        <Tappable
          aria-label={`${label}: ${shown}`}
          aria-expanded={open}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(true);
          }}
          style={[boxStyles.box, styles.box, !!error && boxStyles.wrong]}
        >
          <Stack fill>
            <Text colour={chosen ? 'text' : 'muted'} numberOfLines={2}>
              {shown}
            </Text>
          </Stack>
          <Icon name="chevron-down" size={18} colour={colours.muted} />
        </Tappable>
      </Stack>
      {open && <OptionSheet {...props} onClose={() => setOpen(false)} />}
    </Labelled>
  );
}

function OptionSheet<T extends string>(props: Props<T> & { onClose(): void }) {
  const { label, options, value, onChange, onClose, searchable = options.length > LONG_LIST } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = matcher(query);
  const line = (option: Option<T>) => (
    <Tappable
      key={option.value}
      role="radio"
      aria-checked={option.value === value}
      onPress={() => {
        onClose();
        onChange(option.value);
      }}
    >
      <OptionLine option={option} chosen={option.value === value} />
    </Tappable>
  );
  return (
    <Sheet title={label} tall={searchable} onClose={onClose}>
      {searchable ? (
        <Stack fill gap="sm" style={styles.searching}>
          <SearchBox label={t('common.search')} value={query} onChange={setQuery} />
          <FlatList
            role="radiogroup"
            data={options.filter((option) => matches(wordsOf(option)))}
            keyExtractor={(option) => option.value}
            renderItem={({ item }) => line(item)}
            initialNumToRender={LONG_LIST * 2}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={NoOptions}
          />
        </Stack>
      ) : (
        <Stack role="radiogroup" gap="none">
          {options.length ? options.map(line) : <NoOptions />}
        </Stack>
      )}
    </Sheet>
  );
}

export function OptionLine({ option, chosen }: { option: Option<string>; chosen?: boolean }) {
  return (
    <Row testID="option" style={[styles.option, chosen && styles.chosen]}>
      <Stack fill gap="none">
        <Text>{option.label}</Text>
        {!!option.detail && (
          <Text kind="small" colour="soft">
            {option.detail}
          </Text>
        )}
      </Stack>
      {chosen && <Icon name="checkmark" size={20} colour={colours.primary} />}
    </Row>
  );
}

export function NoOptions() {
  const { t } = useTranslation();
  return (
    <Text colour="muted" style={styles.option}>
      {t('common.noMatches')}
    </Text>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.xs },
  searching: { paddingHorizontal: space.lg, paddingTop: space.md },
  option: { minHeight: sizes.touch, paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radii.md },
  chosen: { backgroundColor: colours.primaryLight },
});
