import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { limits } from '../../domain/limits';
import { colours, fonts, sizes, space, typeScale } from '../theme';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { boxStyles, Labelled, type LabelledProps } from './Labelled';
import { Text } from './Text';

interface InputProps extends Omit<TextInputProps, 'onChange' | 'style'> {
  label: string;
  value: string;
  onChange(text: string): void;
  error?: string;
  icon?: IconName;
  /** Written after the value. */
  unit?: string;
  /** An IconButton at the end. */
  aside?: ReactNode;
}

/** An input whose label only screen readers are given. */
export function BareInput({
  label,
  onChange,
  error,
  icon,
  unit,
  aside,
  multiline,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[boxStyles.box, focused && boxStyles.focused, !!error && boxStyles.wrong, icon && styles.led]}>
      {icon && <Icon name={icon} size={20} colour={colours.muted} />}
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        maxLength={multiline ? undefined : limits.nameLength}
        multiline={multiline}
        placeholderTextColor={colours.muted}
        onChangeText={onChange}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, multiline && !rest.numberOfLines && styles.tall]}
        {...rest}
      />
      {!!unit && (
        <Text kind="label" colour="muted" style={styles.unit}>
          {unit}
        </Text>
      )}
      {aside}
    </View>
  );
}

export function TextBox({ hint, fill, ...input }: InputProps & LabelledProps) {
  return (
    <Labelled label={input.label} error={input.error} hint={hint} fill={fill}>
      <BareInput {...input} />
    </Labelled>
  );
}

/** Holds the number as typed. `useFormat().readNumber` turns it into a value or a message. */
export function NumberBox(props: InputProps & LabelledProps) {
  return <TextBox inputMode="decimal" maxLength={24} {...props} />;
}

export function SearchBox({
  label,
  value,
  onChange,
  ...focus
}: Pick<InputProps, 'label' | 'value' | 'onChange' | 'onFocus' | 'onBlur'>) {
  const { t } = useTranslation();
  return (
    <BareInput
      label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      {...focus}
      icon="search-outline"
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      aside={
        !!value && (
          <IconButton
            icon="close-circle"
            colour={colours.muted}
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  led: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    padding: space.md,
    color: colours.text,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: sizes.touch * 2, textAlignVertical: 'top' },
  unit: { paddingRight: space.md },
});
