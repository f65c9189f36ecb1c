import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { matcher } from '../../domain/search';
import { colours, fonts, radii, shadows, sizes, space, typeScale } from '../theme';
import { Icon } from './Icon';
import { boxStyles, Labelled, type LabelledProps } from './Labelled';
import { Row, Stack } from './Layout';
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

/** One of a list, from a dropdown. */
export function Choice<T extends string>({ options, value, onChange, placeholder, searchable, ...labelled }: Props<T>) {
  const { t } = useTranslation();
  const [picks, setPicks] = useState(0);
  const data = options.map((option) => ({ ...option, words: `${option.label} ${option.detail ?? ''}` }));
  return (
    <Labelled {...labelled}>
      <Stack role="group" aria-label={labelled.label}>
        <Dropdown
          // The dropdown remembers its last pick. Remounting it leaves `value` in sole charge of what shows.
          key={picks}
          data={data}
          labelField="label"
          valueField="value"
          searchField="words"
          value={value}
          onChange={(option: Option<T>) => {
            setPicks(picks + 1);
            onChange(option.value);
          }}
          search={searchable ?? options.length > LONG_LIST}
          searchQuery={(query, words) => matcher(query)(words)}
          renderInputSearch={(search) => <Search onSearch={search} />}
          placeholder={placeholder ?? t('common.choose')}
          autoScroll={false}
          fontFamily={fonts.regular}
          activeColor={colours.primaryLight}
          style={[boxStyles.box, styles.box, !!labelled.error && boxStyles.wrong]}
          containerStyle={styles.list}
          selectedTextStyle={styles.value}
          selectedTextProps={{ numberOfLines: 1 }}
          placeholderStyle={[styles.value, styles.placeholder]}
          renderRightIcon={() => <Icon name="chevron-down" size={18} colour={colours.muted} />}
          flatListProps={{
            ListEmptyComponent: (
              <Text colour="muted" style={styles.option}>
                {t('common.noMatches')}
              </Text>
            ),
          }}
          renderItem={(option: Option<T>) => (
            <Row style={styles.option}>
              <Stack fill gap="none">
                <Text>{option.label}</Text>
                {!!option.detail && (
                  <Text kind="small" colour="soft">
                    {option.detail}
                  </Text>
                )}
              </Stack>
            </Row>
          )}
        />
      </Stack>
    </Labelled>
  );
}

function Search({ onSearch }: { onSearch(query: string): void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Stack style={styles.search}>
      <SearchBox
        label={t('common.search')}
        value={query}
        onChange={(typed) => {
          setQuery(typed);
          onSearch(typed);
        }}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'column', alignItems: 'stretch', justifyContent: 'center', paddingHorizontal: space.md },
  list: {
    minWidth: 160,
    borderRadius: radii.md,
    borderColor: colours.borderStrong,
    overflow: 'hidden',
    ...shadows.mid,
  },
  search: { padding: space.sm },
  value: { ...typeScale.body, color: colours.text, paddingVertical: space.md + 1 },
  placeholder: { color: colours.muted },
  option: { minHeight: sizes.touch, paddingHorizontal: space.md, paddingVertical: space.sm },
});
