import type { Conflict } from '@railhead/contracts';
import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Chip, Column, IconBadge, Row } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useLine } from '@/core/live-line/use-live-line';
import { spacing } from '@/core/theme/theme';

import { describeConflict } from '../describe-conflict';

const KIND_ICONS: Record<Conflict['kind'], LucideIcon> = {
  train_train: TrainFront,
  train_work_site: HardHat,
  train_zone: OctagonAlert,
};

interface RecordLink {
  readonly id: string;
  readonly label: string;
  readonly href: Href;
}

function createTripLink(id: string, train: string): RecordLink {
  const label = formatMessage('trip.ofTrain', { train });
  return { id, label, href: `/trip/${id}` };
}

function listOtherRecordLinks(conflict: Conflict): RecordLink[] {
  switch (conflict.kind) {
    case 'train_train':
      return [
        createTripLink(conflict.otherRunningPlanId, conflict.otherTrainCode),
      ];
    case 'train_work_site': {
      const id = conflict.planId;
      return [
        { id, label: formatMessage('conflict.openPlan'), href: `/plan/${id}` },
      ];
    }
    case 'train_zone': {
      const id = conflict.hazardId;
      const label = formatMessage('conflict.openHazard');
      return id === null ? [] : [{ id, label, href: `/hazard/${id}` }];
    }
  }
}

interface ConflictRowProps extends PropsWithChildren {
  readonly conflict: Conflict;
  /** The record whose screen shows the row; it gets no link. */
  readonly currentRecordId?: string;
}

/** One conflict, with a link to each record involved. `children` are its remedies. */
export function ConflictRow({
  conflict,
  currentRecordId,
  children,
}: ConflictRowProps): ReactNode {
  const { timeZone } = useLine();
  const links = [
    createTripLink(conflict.runningPlanId, conflict.trainCode),
    ...listOtherRecordLinks(conflict),
  ].filter(({ id }) => id !== currentRecordId);
  return (
    <Column gap="sm" style={styles.row}>
      <Row gap="md">
        <IconBadge
          icon={KIND_ICONS[conflict.kind]}
          tone={conflict.kind === 'train_zone' ? 'danger' : 'warning'}
        />
        <AppText variant="strong">
          {describeConflict(conflict, timeZone)}
        </AppText>
      </Row>
      <Row wrap>
        {links.map(({ id, label, href }) => (
          <Chip key={id} label={label} onPress={() => router.push(href)} />
        ))}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
