import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colours, radii, shadows, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  title?: string;
  icon?: IconName;
  hint?: string;
  /** Sits at the end of the title's line. */
  aside?: ReactNode;
  children?: ReactNode;
}

/** One section of a detail screen or a form. */
export function Panel({ title, icon, hint, aside, children }: Props) {
  return (
    <Stack role="group" aria-label={title} style={cardStyles.card}>
      {!!title && (
        <Stack gap="xs">
          <Row>
            {icon && <Icon name={icon} colour={colours.primary} />}
            <Stack fill>
              <Text kind="heading" role="heading" aria-level={2}>
                {title}
              </Text>
            </Stack>
            {aside}
          </Row>
          {!!hint && (
            <Text kind="small" colour="muted">
              {hint}
            </Text>
          )}
        </Stack>
      )}
      {children}
    </Stack>
  );
}

export const cardStyles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
    ...shadows.low,
  },
});
