import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/themes';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
  /** The buttons that answer it. */
  children: ReactNode;
}

/** A card that asks a donor one thing, to keep her record true. */
export function Question({ icon, tone, title, text, children }: Props): ReactNode {
  return (
    <Card>
      <Row gap="md" top>
        <IconTile icon={icon} tone={tone} size="small" />
        <Column gap="xs" grow>
          <Text variant="cardTitle">{title}</Text>
          <Text color="muted">{text}</Text>
        </Column>
      </Row>
      <Row wrap>{children}</Row>
    </Card>
  );
}
