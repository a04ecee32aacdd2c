import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';

import {
  Column,
  ConnectionPill,
  Notice,
  ScreenHeader,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useLineSync } from '@/core/live-line/use-live-line';
import { useTimeFormatter } from '@/core/time/use-line-time';

/** The title of the diagram's panel, with the state of the connection. */
export function PanelHeader(
  props: ComponentProps<typeof ScreenHeader>
): ReactNode {
  const formatLineTime = useTimeFormatter();
  const offlineSinceMs = useLineSync(({ connection, syncedAtMs }) =>
    connection === 'offline' ? syncedAtMs : null
  );
  return (
    <Column gap="sm">
      <ScreenHeader {...props}>
        <ConnectionPill />
      </ScreenHeader>
      {offlineSinceMs !== null && (
        <Notice
          tone="warning"
          icon={WifiOff}
          message={formatMessage('diagram.offline', {
            time: formatLineTime(offlineSinceMs, 'dateTime'),
          })}
        />
      )}
    </Column>
  );
}
