import { StyleSheet, type TextStyle } from 'react-native';

/** A style for each of the theme's values. A browser compiles these once, and inline ones at every drawing. */
export const stylesFor = <Name extends string, Value, Style extends TextStyle>(
  values: Record<Name, Value>,
  styleOf: (value: Value) => Style,
) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries<Value>(values).map(([name, value]) => [name, { ...styleOf(value) }])),
  ) as Record<Name, Style>;
