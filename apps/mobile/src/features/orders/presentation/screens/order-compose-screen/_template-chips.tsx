import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip, Row } from '@/core/components';
import { FieldFrame } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useLiveLine } from '@/core/live-line/use-live-line';

import {
  formatTemplate,
  ORDER_TEMPLATES,
  type OrderTemplate,
} from '../../order-templates';
import type { OrderFieldProps } from './_order-form-schema';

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

    // The authorisation follows the wording, or a train told to enter would raise an alarm.
    if (template === 'workSite' && workSite)
      form.setValue('authorisesEntry', true);
    else if (currentText === getTemplateText('workSite'))
      form.setValue('authorisesEntry', false);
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
