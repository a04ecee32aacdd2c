import type { LineSummary } from '@railhead/contracts';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Headset from 'lucide-react-native/icons/headset';
import Stamp from 'lucide-react-native/icons/stamp';
import TrainFront from 'lucide-react-native/icons/train-front';
import UserRound from 'lucide-react-native/icons/user-round';
import { ResultAsync } from 'neverthrow';
import type { ReactNode } from 'react';

import { Column, ListRow, Notice, QueryView, Section } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { type ApiQuery, useApiQuery } from '@/core/queries/use-api-query';

import {
  type LineResources,
  listMissingSteps,
  type SetupStep,
} from '../../../domain/setup-steps';
import { listAllRecords } from '../../admin-queries';
import { useAdminRepositories } from '../../admin-repositories';
import { TABLE_ICONS } from '../../components/table-icons';

const STEP_ICONS: Record<SetupStep, LucideIcon> = {
  alignment: TABLE_ICONS.alignment,
  stations: TABLE_ICONS.stations,
  dispatcher: Headset,
  driver: UserRound,
  train: TrainFront,
  seal: Stamp,
};

function getStepHref(step: SetupStep, lineId: string): string {
  return {
    alignment: `/admin/line/${lineId}/alignment/import`,
    stations: `/admin/line/${lineId}/stations`,
    dispatcher: `/admin/user/new?role=dispatcher&lineId=${lineId}`,
    driver: `/admin/user/new?role=driver&lineId=${lineId}`,
    train: `/admin/train/new?lineId=${lineId}`,
    seal: '/admin/seal',
  }[step];
}

function useLineResources(lineId: string): ApiQuery<LineResources> {
  const repositories = useAdminRepositories();
  return useApiQuery({
    queryKey: ['admin', 'line-resources', lineId],
    loadData: () =>
      ResultAsync.combine([
        listAllRecords(repositories.users, { lineId }),
        listAllRecords(repositories.trains, { lineId }),
        repositories.seals.getSeal(),
      ]).map(([users, trains, seal]) => ({
        users,
        trains,
        hasSeal: seal !== null,
      })),
  });
}

export function SetupChecklist({
  line,
}: {
  readonly line: LineSummary;
}): ReactNode {
  const query = useLineResources(line.id);

  const renderSteps = (resources: LineResources): ReactNode => {
    const steps = listMissingSteps(line, resources);
    if (steps.length === 0) {
      const message = formatMessage('admin.setup.complete');
      return <Notice tone="primary" icon={CircleCheck} message={message} />;
    }
    return (
      <Section title={formatMessage('admin.setup.title')}>
        <Column>
          {steps.map((step) => (
            <ListRow
              key={step}
              icon={STEP_ICONS[step]}
              tone="warning"
              title={formatMessage(`admin.setup.${step}`)}
              subtitle={formatMessage(`admin.setup.${step}.reason`)}
              onPress={() => router.push(getStepHref(step, line.id))}
            />
          ))}
        </Column>
      </Section>
    );
  };

  return <QueryView query={query}>{renderSteps}</QueryView>;
}
