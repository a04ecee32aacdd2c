import type { DispatchOrder } from '@railhead/contracts';
import { union, xor } from 'es-toolkit/array';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { Chip, Notice, Row, SearchField } from '@/core/components';
import { FieldFrame } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useLiveLine } from '@/core/live-line/use-live-line';

import type { OrderFieldProps } from './_order-form-schema';

/** More trains than this are reached through the search field. */
const MAX_SUGGESTED_TRAIN_COUNT = 12;

interface TrainPickerProps extends OrderFieldProps {
  /** Its recipients always get the correction, so they are not offered. */
  readonly original?: DispatchOrder;
}

export function TrainPicker({ form, original }: TrainPickerProps): ReactNode {
  const { field, fieldState } = useController({
    control: form.control,
    name: 'trainIds',
  });
  const [searchText, setSearchText] = useState('');
  const positionedTrainIds = useLiveLine(({ positions }) =>
    Object.keys(positions)
  );
  const trains = useLiveLine((liveLine) => liveLine.trains).filter(
    ({ id }) => !original?.receipts.some(({ trainId }) => trainId === id)
  );
  if (original && trains.length === 0) return null;

  const selectedTrains = trains.filter(({ id }) => field.value.includes(id));
  const suggestedTrains = trains
    .filter(({ code }) =>
      code.toLowerCase().includes(searchText.trim().toLowerCase())
    )
    .slice(0, MAX_SUGGESTED_TRAIN_COUNT);
  const onLineTrainIds = trains
    .map(({ id }) => id)
    .filter((id) => positionedTrainIds.includes(id));
  const driverlessCodes = selectedTrains
    .filter((train) => !train.driverUserId)
    .map(({ code }) => code);

  return (
    <FieldFrame
      label={formatMessage(
        original ? 'orderCompose.furtherTrains' : 'orderCompose.trains'
      )}
      hint={
        trains.length === 0 ? formatMessage('orderCompose.noTrains') : undefined
      }
      errorMessage={fieldState.error?.message}
    >
      {trains.length > MAX_SUGGESTED_TRAIN_COUNT && (
        <SearchField
          placeholder={formatMessage('orderCompose.searchTrains')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      <Row wrap>
        {union(suggestedTrains, selectedTrains).map(({ id, code }) => (
          <Chip
            key={id}
            role="checkbox"
            label={code}
            isSelected={field.value.includes(id)}
            onPress={() => field.onChange(xor(field.value, [id]))}
          />
        ))}
        {onLineTrainIds.length > 1 && (
          <Chip
            label={formatMessage('orderCompose.allOnLine')}
            onPress={() => field.onChange(union(field.value, onLineTrainIds))}
          />
        )}
      </Row>
      {driverlessCodes.length > 0 && (
        <Notice
          tone="warning"
          message={formatMessage('orderCompose.noDriver', {
            codes: driverlessCodes.join(', '),
          })}
        />
      )}
    </FieldFrame>
  );
}
