import type { Train } from '@railhead/contracts';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, EmptyState, Screen } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { spacing } from '@/core/theme/theme';
import { createThemedStyles } from '@/core/theme/use-app-theme';
import { LastOrderRow } from '@/features/orders/presentation/components/last-order-row';
import { TripProgress } from '@/features/running-plans/presentation/components/trip-progress';

import { useOwnTrain } from '../../use-terminal';
import { TerminalHeader } from './_header';
import { LineAhead } from './_line-ahead';
import { LiveValues } from './_live-values';
import { TerminalNotices } from './_notices';
import { useOwnPosition } from './_use-gps-state';

function CurrentTrip({ trainId }: { readonly trainId: string }): ReactNode {
  const styles = useStyles();
  const { position, isCurrent } = useOwnPosition();
  return (
    <Card style={styles.trip}>
      <TripProgress trainId={trainId} position={isCurrent ? position : null} />
    </Card>
  );
}

function TrainTerminal({ train }: { readonly train: Train }): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.header}>
        <TerminalHeader train={train} />
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <TerminalNotices />
        <LiveValues />
        <LineAhead train={train} />
        <LastOrderRow />
        <CurrentTrip trainId={train.id} />
      </ScrollView>
    </View>
  );
}

export function TerminalScreen(): ReactNode {
  const train = useOwnTrain();
  if (train) return <TrainTerminal train={train} />;
  return (
    <Screen title={formatMessage('tab.terminal')}>
      <EmptyState
        icon={TrainFront}
        title={formatMessage('terminal.noTrain')}
        message={formatMessage('terminal.noTrainHint')}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  trip: { paddingVertical: 0, paddingHorizontal: spacing.md },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
}));
