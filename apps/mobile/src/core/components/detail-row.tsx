import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './app-text';
import { Row } from './layout';

interface DetailRowProps {
  readonly label: string;
  readonly value: string;
}

export function DetailRow({ label, value }: DetailRowProps): ReactNode {
  return (
    <Row accessible gap="lg" style={styles.row}>
      <AppText variant="detail" tone="neutral" style={styles.label}>
        {label}
      </AppText>
      <AppText style={styles.value}>{value}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline' },
  label: { maxWidth: '45%' },
  value: { flex: 1, textAlign: 'right' },
});
