import type { Hazard } from '@railhead/contracts';
import { computeZoneBounds, formatChainageRange } from '@railhead/domain';
import { type ReactNode, useState } from 'react';

import { AppButton } from '@/core/components';
import { useDependencies } from '@/core/dependencies/app-dependencies';
import { useConfirmation } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';
import { useLine } from '@/core/live-line/use-live-line';
import { useApiMutation } from '@/core/queries/use-api-mutation';

import { getHazardState } from '../../../domain/hazard-state';
import { useHazardRepository } from '../../hazard-repository-context';
import { CloseHazardDialog } from './_close-hazard-dialog';
import { WriteOrderButton } from './_write-order-button';

interface HazardActionProps {
  readonly hazard: Hazard;
}

function ConfirmZoneButton({ hazard }: HazardActionProps): ReactNode {
  const repository = useHazardRepository();
  const { haptics } = useDependencies();
  const mutation = useApiMutation({
    sendWrite: (_input, key) => repository.confirmZone(hazard.id, {}, key),
    onSuccess: () => haptics.playPattern('confirm'),
  });
  return (
    <AppButton
      label={formatMessage('hazard.zone.confirm')}
      isLoading={mutation.isPending}
      onPress={mutation.mutate}
    />
  );
}

function RaiseRiskButton({ hazard }: HazardActionProps): ReactNode {
  const line = useLine();
  const repository = useHazardRepository();
  const requestConfirmation = useConfirmation();
  const mutation = useApiMutation({
    sendWrite: (_input, key) => repository.raiseRisk(hazard.id, key),
  });

  const confirmRaise = (): void =>
    requestConfirmation({
      title: formatMessage('hazard.raise.title'),
      message: formatMessage('hazard.raise.message', {
        range: formatChainageRange(computeZoneBounds(hazard.km, line)),
        track: formatMessage(`track.phrase.${hazard.track}`),
      }),
      confirmLabel: formatMessage('hazard.raise.confirm'),
      isDestructive: true,
      onConfirm: mutation.mutate,
    });

  return (
    <AppButton
      variant="dangerTint"
      label={formatMessage('hazard.raise.action')}
      isLoading={mutation.isPending}
      onPress={confirmRaise}
    />
  );
}

/** The dispatcher's next steps for a hazard. */
export function HazardActions({ hazard }: HazardActionProps): ReactNode {
  const [isClosing, setIsClosing] = useState(false);
  const state = getHazardState(hazard);
  const orderButton = hazard.zone && <WriteOrderButton zone={hazard.zone} />;
  if (state === 'closed') return orderButton;

  return (
    <>
      <AppButton
        variant="secondary"
        label={formatMessage('hazard.close.action')}
        onPress={() => setIsClosing(true)}
      />
      {state === 'open' && <RaiseRiskButton hazard={hazard} />}
      {state === 'unconfirmed' && <ConfirmZoneButton hazard={hazard} />}
      {state === 'zoned' && orderButton}
      {isClosing && (
        <CloseHazardDialog
          hazard={hazard}
          onDismiss={() => setIsClosing(false)}
        />
      )}
    </>
  );
}
