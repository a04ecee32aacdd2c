import { type ChainageRange, formatChainage } from '@railhead/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip, Row } from '@/core/components';
import { FieldFrame } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useLiveLine } from '@/core/live-line/use-live-line';

import type { OrderFieldProps } from './_order-form-schema';

const ORDER_TEMPLATES = [
  'stop',
  'proceed',
  'speedLimit',
  'closed',
  'reopened',
  'workSite',
] as const;
type OrderTemplate = (typeof ORDER_TEMPLATES)[number];

function formatTemplate(
  template: OrderTemplate,
  limits: ChainageRange | undefined
): string {
  const placeholder = formatMessage('orderTemplate.placeholder.chainage');
  return formatMessage(`orderTemplate.${template}.text`, {
    from: limits ? formatChainage(limits.fromKm) : placeholder,
    to: limits ? formatChainage(limits.toKm) : placeholder,
  });
}

/** Standard wordings, with the limits of the linked zone or work site filled in. */
export function TemplateChips({ form }: OrderFieldProps): ReactNode {
  const [zoneId, planId] = useWatch({
    control: form.control,
    name: ['zoneId', 'planId'],
  });
  const zone = useLiveLine(({ zones }) =>
    zones.find(({ id }) => id === zoneId)
  );
  const workSite = useLiveLine(({ workSites }) =>
    workSites.find(({ id }) => id === planId)
  );
  const getTemplateText = (template: OrderTemplate): string =>
    formatTemplate(
      template,
      template === 'workSite' ? workSite : (zone ?? workSite)
    );

  /** Replaces an unedited template, and appends to any other text. */
  const insertTemplate = (template: OrderTemplate): void => {
    const currentText = form.getValues('text').trim();
    const retainedText = ORDER_TEMPLATES.map(getTemplateText).includes(
      currentText
    )
      ? ''
      : currentText;
    form.setValue(
      'text',
      `${retainedText} ${getTemplateText(template)}`.trim(),
      { shouldDirty: true }
    );
    form.clearErrors('text');
  };

  return (
    <FieldFrame label={formatMessage('orderCompose.templates')}>
      <Row wrap>
        {ORDER_TEMPLATES.map((template) => (
          <Chip
            key={template}
            label={formatMessage(`orderTemplate.${template}`)}
            onPress={() => insertTemplate(template)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
