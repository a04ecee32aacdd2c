import type { RunningPlanVersion } from '@railhead/contracts';
import type { ReactNode } from 'react';

import { AppText, Card, Row, Section, StatusPill } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { formatLocalDate } from '@/core/i18n/format-time';
import { useTimeFormatter } from '@/core/time/use-line-time';

import { formatStopTimes } from '../format-trip';

export function VersionList({
  versions,
}: {
  readonly versions: readonly RunningPlanVersion[];
}): ReactNode {
  const formatLineTime = useTimeFormatter();
  if (versions.length === 0) return null;
  return (
    <Section title={formatMessage('trip.versions')}>
      {versions.map((version) => (
        <Card key={`${version.runningPlanId}:${version.version}`}>
          <Row wrap>
            <AppText variant="label">
              {formatMessage('trip.version', {
                number: version.version,
                date: formatLocalDate(version.date),
              })}
            </AppText>
            {version.tripStarted && (
              <StatusPill
                tone="warning"
                label={formatMessage('trip.afterDeparture')}
              />
            )}
          </Row>
          <AppText variant="detail">
            {version.stops
              .map((stop) =>
                joinDetails(stop.stationName, formatStopTimes(stop))
              )
              .join('\n')}
          </AppText>
          <AppText variant="detail" tone="neutral">
            {formatMessage('trip.versionReplaced', {
              name: version.replacedByName,
              time: formatLineTime(version.replacedAt, 'dateTime'),
            })}
          </AppText>
        </Card>
      ))}
    </Section>
  );
}
