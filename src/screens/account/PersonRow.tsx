import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { sizes } from '../../theme';

interface Props {
  name: string;
  /** Blank ones are left out. */
  lines: (string | undefined)[];
  /** IconButtons at the end. */
  aside?: ReactNode;
  /** Pills, beneath the lines. */
  children?: ReactNode;
}

export function PersonRow({ name, lines, aside, children }: Props) {
  return (
    <Row gap="md">
      <Avatar name={name} size={sizes.tile} />
      <Stack fill gap="xs">
        <Stack gap="none">
          <Text kind="strong">{name}</Text>
          {lines.filter(Boolean).map((line) => (
            <Text key={line} kind="small" colour="soft" selectable>
              {line}
            </Text>
          ))}
        </Stack>
        {!!children && (
          <Row wrap gap="xs">
            {children}
          </Row>
        )}
      </Stack>
      {!!aside && <Row gap="none">{aside}</Row>}
    </Row>
  );
}
