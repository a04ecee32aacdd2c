import {
  formatChainage,
  measureOffsetM,
  MS_PER_MINUTE,
} from '@railhead/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { type ReactNode, useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppButton, Column, Notice, RoundButton } from '@/core/components';
import { useDependencies } from '@/core/dependencies/app-dependencies';
import { useSnackbar } from '@/core/feedback/use-feedback';
import { ChainageField } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { sizes, spacing, typography } from '@/core/theme/theme';
import { useTimeFormatter } from '@/core/time/use-line-time';
import { useTimedValue } from '@/core/time/use-now-ms';

import type { ReportFormValues } from '../../../domain/hazard-forms';
import type { GpsFix, GpsState } from '../../stores/gps-chainage-store';
import { useGpsChainage } from '../../stores/use-gps-chainage';

const MOVED_DISTANCE_M = 50;

/** The source of the field's value; null while it is empty. */
type ChainageOrigin = GpsFix | 'typed' | null;

interface GpsStatusProps {
  readonly gps: GpsState;
  readonly origin: ChainageOrigin;
}

interface GpsChainageFieldProps {
  readonly form: UseFormReturn<ReportFormValues>;
  readonly isReportStarted: boolean;
}

function useGpsHint({ gps, origin }: GpsStatusProps): string | undefined {
  const formatLineTime = useTimeFormatter();
  const fix = origin === 'typed' ? null : origin;
  const isAged = useTimedValue(
    (nowMs) => fix && nowMs - Date.parse(fix.time) >= MS_PER_MINUTE
  );
  if (fix) {
    return formatMessage(isAged ? 'hazard.gps.aged' : 'hazard.gps.located', {
      accuracyM: fix.accuracyM,
      time: formatLineTime(fix.time, 'time'),
    });
  }
  if (origin === 'typed' || gps.status !== 'waiting') return undefined;
  return formatMessage(`hazard.gps.${gps.reason}`);
}

function GpsNotice({ gps, origin }: GpsStatusProps): ReactNode {
  const { openSettings } = useDependencies().system;
  const formatLineTime = useTimeFormatter();

  if (gps.status === 'refused') {
    return (
      <Notice
        tone="warning"
        icon={LocateOff}
        message={formatMessage(`hazard.gps.${gps.reason}`)}
      >
        {openSettings && (
          <AppButton
            variant="text"
            label={formatMessage('hazard.gps.openSettings')}
            onPress={openSettings}
          />
        )}
      </Notice>
    );
  }
  if (gps.status !== 'located' || origin === null || origin === 'typed')
    return null;
  if (Math.abs(measureOffsetM(origin.km, gps.fix.km)) <= MOVED_DISTANCE_M)
    return null;
  const message = formatMessage('hazard.gps.moved', {
    time: formatLineTime(origin.time, 'time'),
    chainage: formatChainage(gps.fix.km),
  });
  return <Notice tone="warning" message={message} />;
}

/**
 * Follows the GPS until the report is started, and then holds its value: an
 * inspector often walks to a safe position before finishing the description.
 */
export function GpsChainageField({
  form,
  isReportStarted,
}: GpsChainageFieldProps): ReactNode {
  const { control, getValues, setValue } = form;
  const showMessage = useSnackbar();
  const gps = useGpsChainage();
  const [origin, setOrigin] = useState<ChainageOrigin>(
    Number.isNaN(getValues('km')) ? null : 'typed'
  );
  const hint = useGpsHint({ gps, origin });

  const currentFix = gps.status === 'located' ? gps.fix : null;
  const isFollowing =
    origin === null || (origin !== 'typed' && !isReportStarted);
  if (isFollowing && origin !== currentFix) setOrigin(currentFix);

  useEffect(() => {
    if (origin === 'typed') return;
    setValue('km', origin?.km ?? NaN, { shouldValidate: origin !== null });
  }, [origin, setValue]);

  const applyCurrentFix = (): void => {
    if (gps.status === 'located') setOrigin(gps.fix);
    else showMessage(formatMessage(`hazard.gps.${gps.reason}`));
  };

  return (
    <Column gap="sm">
      <ChainageField
        control={control}
        name="km"
        label={formatMessage('hazard.report.chainage')}
        hint={hint}
        style={[styles.input, origin !== null && styles.filledInput]}
        onChangeText={() => setOrigin('typed')}
        trailing={
          <RoundButton
            icon={LocateFixed}
            tone={currentFix ? 'primary' : 'neutral'}
            label={formatMessage('hazard.gps.use')}
            onPress={applyCurrentFix}
          />
        }
      />
      <GpsNotice gps={gps} origin={origin} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget + spacing.md },
  filledInput: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
  },
});
