import type { Train } from '@railhead/contracts';
import { MS_PER_MINUTE } from '@railhead/domain';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';

import {
  AccountButton,
  AppText,
  Column,
  ConnectionPill,
  RoundButton,
  Row,
  ScreenHeader,
  StatusPill,
} from '@/core/components';
import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { useSnackbar } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useLine } from '@/core/live-line/use-live-line';
import { useBreakpoint } from '@/core/theme/use-breakpoint';
import { useTimeFormatter } from '@/core/time/use-line-time';
import { useNowMs } from '@/core/time/use-now-ms';

import type { GpsStatus } from '../../../domain/gps-status';
import { useTerminal } from '../../use-terminal';
import { useGpsStatus } from './_use-gps-state';

const RECEIVING_STATUSES: readonly GpsStatus[] = [
  'good',
  'poor_accuracy',
  'off_alignment',
];

function GpsPill(): ReactNode {
  const status = useGpsStatus();
  const accuracyM = useTerminal(
    ({ newestReading }) => newestReading?.accuracyM ?? null
  );
  if (status === 'tunnel') {
    return (
      <StatusPill tone="neutral" label={formatMessage('terminal.gps.tunnel')} />
    );
  }
  if (
    !RECEIVING_STATUSES.includes(status) ||
    accuracyM === null ||
    accuracyM < 0
  ) {
    return (
      <StatusPill tone="warning" label={formatMessage('terminal.gps.none')} />
    );
  }
  return (
    <StatusPill
      tone={status === 'good' ? 'primary' : 'warning'}
      label={formatMessage('terminal.gps.accuracy', {
        accuracyM: Math.ceil(accuracyM),
      })}
    />
  );
}

function LineClock(): ReactNode {
  const formatLineTime = useTimeFormatter();
  return (
    <AppText variant="title" maxFontSizeMultiplier={1.4}>
      {formatLineTime(useNowMs(MS_PER_MINUTE), 'time')}
    </AppText>
  );
}

function SoundTestButton(): ReactNode {
  const { announcer } = useUserDependencies();
  const showMessage = useSnackbar();

  function playSoundTest(): void {
    announcer.addAnnouncement({
      id: 'sound-test',
      kind: 'order',
      speechText: formatMessage('terminal.soundTestSpeech'),
    });
    showMessage(formatMessage('terminal.soundTestHint'));
  }

  return (
    <RoundButton
      icon={Volume2}
      label={formatMessage('terminal.soundTest')}
      onPress={playSoundTest}
    />
  );
}

export function TerminalHeader({
  train,
}: {
  readonly train: Train;
}): ReactNode {
  const line = useLine();
  const { isLandscape } = useBreakpoint();

  if (isLandscape) {
    return (
      <ScreenHeader title={joinDetails(train.code, line.name)}>
        <Row gap="md">
          <GpsPill />
          <ConnectionPill />
          <LineClock />
          <SoundTestButton />
        </Row>
        <AccountButton />
      </ScreenHeader>
    );
  }
  return (
    <Column gap="sm">
      <ScreenHeader title={train.code} subtitle={line.name}>
        <SoundTestButton />
        <AccountButton />
      </ScreenHeader>
      <Row>
        <Row fill wrap>
          <GpsPill />
          <ConnectionPill />
        </Row>
        <LineClock />
      </Row>
    </Column>
  );
}
