import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { type Action, TextAction } from './TextAction';

interface Props {
  title: string;
  action?: Action;
  children?: ReactNode;
}

/** Content under a small label in capitals. */
export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Column style={styles.section}>
      <Row>
        <Text role="heading" variant="label" color="muted" style={styles.title}>
          {title}
        </Text>
        {action && <TextAction {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.section - space.fields },
  title: { flex: 1 },
});
