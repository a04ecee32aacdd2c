import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/core/components';

/** Two fields side by side, in halves of the width. */
export function FieldPair({
  children: [left, right],
}: {
  readonly children: readonly [ReactNode, ReactNode];
}): ReactNode {
  return (
    <Row style={styles.row}>
      <Column fill>{left}</Column>
      <Column fill>{right}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
