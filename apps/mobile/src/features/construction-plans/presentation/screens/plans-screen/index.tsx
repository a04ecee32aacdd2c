import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';

import { EmptyState, SplitView } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';

import { PlanView } from '../plan-screen';
import { PlanList } from './_plan-list';

export function PlansScreen(): ReactNode {
  return (
    <SplitView
      renderList={(selection) => <PlanList {...selection} />}
      renderDetail={(planId) => <PlanView planId={planId} />}
      getDetailHref={(planId) => `/plan/${planId}`}
      emptyDetail={
        <EmptyState
          icon={ClipboardList}
          title={formatMessage('plans.noSelection')}
        />
      }
    />
  );
}
