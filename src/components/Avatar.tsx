import { StyleSheet, View } from 'react-native';
import { colours, radii } from '../theme';
import { Text } from './Text';

export function Avatar({ name, size = 36 }: { name: string; size?: number }) {
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text kind={size > 48 ? 'title' : 'label'} colour="onDark" allowFontScaling={false}>
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round, backgroundColor: colours.soil },
});
