import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryView, Screen } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { PrintButton } from '@/core/printing/print-button';

import { useOrderDocument } from '../../order-queries';
import { createOrderPrintout } from '../../printing/order-printout';
import { DocumentPreview } from './_document-preview';

export function OrderDocumentView({
  orderId,
}: {
  readonly orderId: string;
}): ReactNode {
  const query = useOrderDocument(orderId);
  const document = query.data;
  return (
    <Screen
      title={formatMessage('orderDocument.title')}
      subtitle={document && formatMessage(`orders.kind.${document.order.kind}`)}
      footer={
        document && (
          <PrintButton
            createDocument={(nowMs) => createOrderPrintout(document, nowMs)}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(loadedDocument) => <DocumentPreview document={loadedDocument} />}
      </QueryView>
    </Screen>
  );
}

export function OrderDocumentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OrderDocumentView orderId={id} />;
}
