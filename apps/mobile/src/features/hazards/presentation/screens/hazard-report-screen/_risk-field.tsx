import { HAZARD_RISKS } from '@railhead/contracts';
import {
  computeZoneBounds,
  containsChainage,
  formatChainage,
  getLineRange,
} from '@railhead/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { AppText, Column, Row } from '@/core/components';
import { SegmentedField } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useLine } from '@/core/live-line/use-live-line';
import { iconSizes } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/use-app-theme';

import type { ReportFormValues } from '../../../domain/hazard-forms';
import { RISK_TONES } from '../../components/hazard-row';

interface RiskFieldProps {
  readonly control: Control<ReportFormValues>;
}

function ZonePreview({ control }: RiskFieldProps): ReactNode {
  const line = useLine();
  const { tones } = useAppTheme();
  const [risk, km] = useWatch({ control, name: ['risk', 'km'] });
  if (risk !== 'high' || !containsChainage(getLineRange(line), km)) return null;

  const { fromKm, toKm } = computeZoneBounds(km, line);
  return (
    <Row>
      <TriangleAlert size={iconSizes.sm} color={tones.danger.text} />
      <AppText variant="detail" tone="danger">
        {formatMessage('hazard.report.protects', {
          from: formatChainage(fromKm),
          to: formatChainage(toKm),
        })}
      </AppText>
    </Row>
  );
}

export function RiskField({ control }: RiskFieldProps): ReactNode {
  const options = HAZARD_RISKS.map((value) => ({
    value,
    label: formatMessage(`hazard.risk.${value}`),
    tone: RISK_TONES[value],
  }));
  return (
    <Column gap="sm">
      <SegmentedField
        control={control}
        name="risk"
        label={formatMessage('hazard.risk.label')}
        options={options}
      />
      <ZonePreview control={control} />
    </Column>
  );
}
