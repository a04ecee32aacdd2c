import {
  MAX_CLOCK_SKEW_MS,
  MAX_FIX_ACCURACY_M,
  MAX_FIX_OFFSET_M,
} from '@railhead/domain';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { AppButton, AppText, ButtonRow, Notice } from '@/core/components';
import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { formatMessage } from '@/core/i18n/format-message';
import { formatDuration } from '@/core/i18n/format-quantity';
import { useConnection, useLineSync } from '@/core/live-line/use-live-line';
import type { Tone } from '@/core/theme/theme';
import { useNowMs } from '@/core/time/use-now-ms';

import type { GpsStatus } from '../../../domain/gps-status';
import { useTerminal } from '../../use-terminal';
import { useGpsStatus } from './_use-gps-state';

/** `danger` marks the causes that stop position sharing until the driver acts. */
const GPS_TONES: Record<Exclude<GpsStatus, 'good' | 'tunnel'>, Tone> = {
  denied: 'danger',
  approximate: 'danger',
  services_off: 'danger',
  failed: 'danger',
  searching: 'warning',
  no_signal: 'warning',
  poor_accuracy: 'warning',
  off_alignment: 'warning',
  unsurveyed: 'warning',
};

function LocationActions(): ReactNode {
  const { openSettings } = useUserDependencies().system;
  const retryLocation = useTerminal((store) => store.retryLocation);
  return (
    <ButtonRow>
      <AppButton
        variant="secondary"
        label={formatMessage('common.retry')}
        onPress={retryLocation}
      />
      {openSettings && (
        <AppButton
          label={formatMessage('terminal.openSettings')}
          onPress={openSettings}
        />
      )}
    </ButtonRow>
  );
}

function GpsNotice(): ReactNode {
  const status = useGpsStatus();
  if (status === 'good' || status === 'tunnel') return null;

  const tone = GPS_TONES[status];
  return (
    <Notice tone={tone} message={formatMessage(`terminal.gps.${status}.title`)}>
      <AppText>
        {formatMessage(`terminal.gps.${status}.remedy`, {
          maxAccuracyM: MAX_FIX_ACCURACY_M,
          maxOffsetM: MAX_FIX_OFFSET_M,
        })}
      </AppText>
      {tone === 'danger' && <LocationActions />}
    </Notice>
  );
}

function OfflineNotice(): ReactNode {
  const cacheAgeMs = useNowMs() - useLineSync(({ syncedAtMs }) => syncedAtMs);
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      message={formatMessage('terminal.offline')}
    >
      <AppText>
        {formatMessage('terminal.cacheAge', {
          age: formatDuration(cacheAgeMs),
        })}
      </AppText>
    </Notice>
  );
}

function ClockSkewNotice(): ReactNode {
  const clockOffsetMs = useLineSync((state) => state.clockOffsetMs);
  // An external receiver dates its readings by a clock of its own.
  const readingLeadMs = useTerminal(
    ({ newestReading }) => newestReading?.leadMs ?? 0
  );
  const skewMs = Math.max(Math.abs(clockOffsetMs), readingLeadMs);
  if (skewMs <= MAX_CLOCK_SKEW_MS) return null;
  return (
    <Notice tone="warning" message={formatMessage('terminal.clockSkew.title')}>
      <AppText>
        {formatMessage('terminal.clockSkew.remedy', {
          skew: formatDuration(skewMs),
        })}
      </AppText>
    </Notice>
  );
}

function StorageNotice(): ReactNode {
  if (!useTerminal((store) => store.hasStorageFailure)) return null;
  return (
    <Notice
      tone="warning"
      message={formatMessage('terminal.storageFailure.title')}
    >
      <AppText>{formatMessage('terminal.storageFailure.remedy')}</AppText>
    </Notice>
  );
}

export function TerminalNotices(): ReactNode {
  const isOffline = useConnection() === 'offline';
  return (
    <>
      {isOffline && <OfflineNotice />}
      <GpsNotice />
      <ClockSkewNotice />
      <StorageNotice />
    </>
  );
}
