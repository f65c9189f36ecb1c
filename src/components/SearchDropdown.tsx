import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { matcher } from '../../domain/search';
import { colours, fonts, radii, shadows, space, typeScale } from '../theme';
import { NoOptions, OptionLine, wordsOf, type Option } from './Choice';
import { Icon } from './Icon';
import { boxStyles, Labelled, type LabelledProps } from './Labelled';
import { Stack } from './Layout';
import { SearchBox } from './TextBox';

interface Props extends LabelledProps {
  options: Option<string>[];
  placeholder: string;
  onPick(value: string): void;
}

/** Finds one more of something to add. It is empty again after each pick. */
export function SearchDropdown({ options, placeholder, onPick, ...labelled }: Props) {
  return (
    <Labelled {...labelled}>
      <Stack role="group" aria-label={labelled.label}>
        <Dropdown
          // The library writes into its items, and forgets its last pick whenever it is given new ones.
          data={options.map((option) => ({ ...option, words: wordsOf(option) }))}
          labelField="label"
          valueField="value"
          searchField="words"
          // Without a label, the library hides its box and its lines from screen readers.
          accessibilityLabel={placeholder}
          itemAccessibilityLabelField="words"
          onChange={(option: Option<string>) => onPick(option.value)}
          search
          searchQuery={(query, words) => matcher(query)(words)}
          renderInputSearch={(search) => <Search label={labelled.label} onSearch={search} />}
          placeholder={placeholder}
          autoScroll={false}
          fontFamily={fonts.regular}
          activeColor={colours.primaryLight}
          style={[boxStyles.box, styles.box]}
          containerStyle={styles.list}
          selectedTextStyle={styles.placeholder}
          placeholderStyle={styles.placeholder}
          renderRightIcon={() => <Icon name="search-outline" size={18} colour={colours.muted} />}
          flatListProps={{ role: 'group', accessibilityLabel: labelled.label, ListEmptyComponent: NoOptions }}
          renderItem={(option: Option<string>) => <OptionLine option={option} />}
        />
      </Stack>
    </Labelled>
  );
}

/** The library gives its dialog no name and takes none, so in a browser it is named from inside. */
function nameDialog(inside: View | null, name: string) {
  if (Platform.OS === 'web')
    (inside as unknown as Element | null)?.closest('[aria-modal]')?.setAttribute('aria-label', name);
}

function Search({ label, onSearch }: { label: string; onSearch(query: string): void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <View ref={(view) => nameDialog(view, label)} style={styles.search}>
      <SearchBox
        label={t('common.search')}
        value={query}
        onChange={(typed) => {
          setQuery(typed);
          onSearch(typed);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'column', alignItems: 'stretch', justifyContent: 'center', paddingHorizontal: space.md },
  list: { borderRadius: radii.md, borderColor: colours.borderStrong, overflow: 'hidden', ...shadows.mid },
  search: { padding: space.sm },
  placeholder: { ...typeScale.body, color: colours.muted, paddingVertical: space.md + 1 },
});
