import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '@/core/components';

const MIN_FIELD_WIDTH_PX = 120;

/** Two fields in halves of the width, or stacked when the text is large. */
export function FieldPair({
  children: [left, right],
}: {
  readonly children: readonly [ReactNode, ReactNode];
}): ReactNode {
  const flexBasis = MIN_FIELD_WIDTH_PX * useWindowDimensions().fontScale;
  return (
    <Row wrap style={styles.row}>
      <Column style={[styles.field, { flexBasis }]}>{left}</Column>
      <Column style={[styles.field, { flexBasis }]}>{right}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexShrink: 1 },
});
