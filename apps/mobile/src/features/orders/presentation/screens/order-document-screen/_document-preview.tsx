import { MS_PER_MINUTE } from '@railhead/domain';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import {
  AppText,
  Card,
  Column,
  DetailRow,
  Notice,
  Row,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { lightTheme, spacing } from '@/core/theme/theme';
import { ThemeScope } from '@/core/theme/theme-scope';
import { useTimeFormatter } from '@/core/time/use-line-time';
import { useNowMs } from '@/core/time/use-now-ms';

import type { LoadedOrderDocument } from '../../../domain/order-repository';
import { ValidityNotice } from '../../components/validity-notice';
import { listOrderFields } from '../../printing/order-fields';

const SEAL_SIZE_PX = 112;

interface DocumentPreviewProps {
  readonly document: LoadedOrderDocument;
}

/** Always light, like paper: the ink of a seal is illegible on a dark card. */
function SealedText({
  document: { order, sealImageUri },
}: DocumentPreviewProps): ReactNode {
  const formatLineTime = useTimeFormatter();
  return (
    <ThemeScope theme={lightTheme}>
      <Card style={styles.paper}>
        <AppText variant="strong" role="heading">
          {formatMessage('orderDocument.printTitle', { number: order.number })}
        </AppText>
        <Divider />
        <AppText selectable>{order.text}</AppText>
        <Row>
          <Column fill>
            <AppText variant="label">{order.issuerName}</AppText>
            <AppText variant="detail" tone="neutral">
              {formatLineTime(order.issuedAt, 'dateWithYear')}
            </AppText>
          </Column>
          {sealImageUri ? (
            <Image
              accessible
              accessibilityLabel={formatMessage('orderDocument.seal')}
              source={sealImageUri}
              contentFit="contain"
              style={styles.seal}
            />
          ) : (
            <AppText variant="detail" tone="neutral">
              {formatMessage('orderDocument.noSeal')}
            </AppText>
          )}
        </Row>
      </Card>
    </ThemeScope>
  );
}

export function DocumentPreview({ document }: DocumentPreviewProps): ReactNode {
  const formatLineTime = useTimeFormatter();
  const fields = listOrderFields(document, useNowMs(MS_PER_MINUTE));
  return (
    <>
      <ValidityNotice order={document.order} />
      {document.cachedAt ? (
        <Notice
          tone="neutral"
          message={formatMessage('orderDocument.checkedAt', {
            time: formatLineTime(document.cachedAt, 'dateTime'),
          })}
        />
      ) : null}
      <SealedText document={document} />
      <Card>
        {fields.map((field) => (
          <DetailRow key={field.label} {...field} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  paper: {
    gap: spacing.md,
    borderWidth: 1,
    borderColor: lightTheme.colors.divider,
    backgroundColor: lightTheme.colors.background,
  },
  seal: { width: SEAL_SIZE_PX, height: SEAL_SIZE_PX },
});
