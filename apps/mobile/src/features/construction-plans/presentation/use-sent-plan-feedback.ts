import { planFieldsSchema } from '@railhead/contracts';

import { useSnackbar } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';
import { useSentItemListener } from '@/core/outbox/use-outbox';

import { PLAN_ITEM_KIND } from '../domain/unsent-plans';

/** Shows a snackbar when the server accepts a queued plan. */
export function useSentPlanFeedback(): void {
  const showMessage = useSnackbar();

  useSentItemListener(({ kind, request }) => {
    if (kind !== PLAN_ITEM_KIND) return;
    const isDraft = planFieldsSchema.parse(request.body).status === 'draft';
    showMessage(
      formatMessage(isDraft ? 'planForm.draftSaved' : 'planForm.submitted')
    );
  });
}
