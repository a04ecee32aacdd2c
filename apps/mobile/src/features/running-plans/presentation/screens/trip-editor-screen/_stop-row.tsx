import { MAX_STOP_COUNT, MIN_STOP_COUNT } from '@railhead/contracts';
import {
  MAX_DAY_OFFSET,
  type RunningStop,
  type StopError,
  type StopTimeField,
} from '@railhead/domain';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { Chip, Column, Notice, RoundButton, Row } from '@/core/components';
import { DateTimeInput, SelectInput } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useLine } from '@/core/live-line/use-live-line';
import { radii, spacing } from '@/core/theme/theme';
import { createThemedStyles } from '@/core/theme/use-app-theme';

import {
  changeDayOffset,
  changeStopTime,
  insertRowAfter,
  removeRow,
} from '../../../domain/stop-rows';
import { FieldPair } from './_field-pair';

interface StopRowProps {
  readonly stops: readonly RunningStop[];
  readonly stop: RunningStop;
  readonly rowIndex: number;
  readonly error: StopError | undefined;
  readonly onChange: (stops: RunningStop[]) => void;
}

function replaceRow(
  { stops, rowIndex, onChange }: StopRowProps,
  newStop: RunningStop
): void {
  onChange(stops.map((stop, index) => (index === rowIndex ? newStop : stop)));
}

function TimeField({
  field,
  ...row
}: StopRowProps & { readonly field: StopTimeField }): ReactNode {
  const { stops, stop, rowIndex, error, onChange } = row;
  const time = stop[field];
  if (time === null) return null;
  const dayOffset = stop[`${field}DayOffset`];
  const offersNextDay =
    error?.reason === 'time_decrease' &&
    error.field === field &&
    dayOffset < MAX_DAY_OFFSET;
  const shownOffset = offersNextDay ? dayOffset + 1 : dayOffset;
  return (
    <Column gap="xs">
      <DateTimeInput
        mode="time"
        label={formatMessage(`trip.field.${field}`)}
        value={time}
        onChange={(newTime) =>
          replaceRow(row, changeStopTime(stop, field, newTime))
        }
      />
      {shownOffset > 0 && (
        <Chip
          role="checkbox"
          label={formatMessage('trip.dayOffset', { count: shownOffset })}
          isSelected={!offersNextDay}
          onPress={() =>
            onChange(
              changeDayOffset(
                stops,
                { rowIndex, field },
                offersNextDay ? 1 : -1
              )
            )
          }
        />
      )}
    </Column>
  );
}

export function StopRow(row: StopRowProps): ReactNode {
  const { stops, stop, rowIndex, error, onChange } = row;
  const styles = useStyles();
  const { stations } = useLine();
  const number = rowIndex + 1;
  return (
    <Column gap="sm" style={[styles.card, error && styles.invalidCard]}>
      <Row gap="xs" style={styles.stationRow}>
        <Column fill>
          <SelectInput
            label={formatMessage('trip.row', { number })}
            options={stations.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={stop.stationId}
            onChange={(stationId) => replaceRow(row, { ...stop, stationId })}
          />
        </Column>
        <RoundButton
          icon={Plus}
          label={formatMessage('trip.insertStop', { number })}
          isDisabled={stops.length >= MAX_STOP_COUNT}
          onPress={() => onChange(insertRowAfter(stops, rowIndex))}
        />
        <RoundButton
          icon={Trash}
          label={formatMessage('trip.removeStop', { number })}
          isDisabled={stops.length <= MIN_STOP_COUNT}
          onPress={() => onChange(removeRow(stops, rowIndex))}
        />
      </Row>
      <FieldPair>
        <TimeField {...row} field="arr" />
        <TimeField {...row} field="dep" />
      </FieldPair>
      {error && <Notice tone="danger" message={error.message} />}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  invalidCard: { borderColor: tones.danger.text },
  stationRow: { alignItems: 'flex-end' },
}));
