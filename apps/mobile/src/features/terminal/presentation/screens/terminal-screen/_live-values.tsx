import type { Line } from '@railhead/contracts';
import {
  findNextStation,
  formatChainage,
  getLocalDate,
  type TrainPosition,
} from '@railhead/domain';
import { chunk } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useLayoutSize } from '@/core/chart/use-layout-size';
import { Column, Row } from '@/core/components';
import { formatMessage, type MessageId } from '@/core/i18n/format-message';
import { formatSignedNumber } from '@/core/i18n/format-quantity';
import { formatTime } from '@/core/i18n/format-time';
import { useLine } from '@/core/live-line/use-live-line';
import { spacing, typography } from '@/core/theme/theme';
import { useLineDate } from '@/core/time/use-line-time';

import { useOwnPosition } from './_use-gps-state';
import { type TileContent, ValueTile } from './_value-tile';

/** The advance of a bold tabular digit of Inter, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.68;
/** Leaves room for the longest direction on a short line. */
const MIN_CHARACTER_COUNT = 7;
/** Leaves room for a warning above two rows of tiles on a tablet. */
const MAX_FONT_SIZE = 64;
const MIN_TWO_ROW_HEIGHT_PX = 800;

/** The largest size at which the longest chainage of `line` fits a tile. */
function fitFontSize(line: Line, tileWidthPx: number): number {
  const textWidthPx = tileWidthPx - 2 * spacing.lg;
  const characterCount = Math.max(
    MIN_CHARACTER_COUNT,
    formatChainage(line.endKm).length
  );
  return clamp(
    Math.floor(textWidthPx / (characterCount * CHARACTER_WIDTH_RATIO)),
    typography.body.fontSize,
    MAX_FONT_SIZE
  );
}

function formatLastKnown(
  { lastKnownAt }: TrainPosition,
  { timeZone }: Line,
  today: string
): string {
  const style =
    getLocalDate(lastKnownAt, timeZone) === today ? 'time' : 'dateTime';
  return formatMessage('terminal.lastKnown', {
    time: formatTime(lastKnownAt, timeZone, style),
  });
}

function describeSpeed(position: TrainPosition | null): TileContent {
  const speedKmh = position?.speedKmh ?? null;
  return {
    label: formatMessage('terminal.speed'),
    value: speedKmh === null ? null : String(Math.round(speedKmh)),
    unit: formatMessage('terminal.speedUnit'),
  };
}

function describeDirection(
  position: TrainPosition | null,
  line: Line
): TileContent {
  const station = position && findNextStation(position, line.stations);
  return {
    label: station
      ? formatMessage('terminal.towards', { station: station.name })
      : formatMessage('terminal.direction'),
    value: position?.direction
      ? formatMessage(`direction.${position.direction}`)
      : null,
  };
}

/** The sign of a gradient refers to the up direction, so the label says what it means for this train. */
function getGradientLabelId(position: TrainPosition | null): MessageId {
  if (!position?.gradient || !position.direction) return 'terminal.gradient';
  const risingDirection = position.gradient > 0 ? 'up' : 'down';
  return position.direction === risingDirection
    ? 'terminal.climbing'
    : 'terminal.descending';
}

function describeGradient(position: TrainPosition | null): TileContent {
  const gradient = position?.gradient ?? null;
  return {
    label: formatMessage(getGradientLabelId(position)),
    value: gradient === null ? null : formatSignedNumber(gradient),
    unit: formatMessage('terminal.gradientUnit'),
  };
}

export function LiveValues(): ReactNode {
  const line = useLine();
  const today = useLineDate();
  const { position, isCurrent } = useOwnPosition();
  const [{ width }, handleLayout] = useLayoutSize();
  const windowSize = useWindowDimensions();
  const columnCount =
    windowSize.width > windowSize.height &&
    windowSize.height < MIN_TWO_ROW_HEIGHT_PX
      ? 4
      : 2;
  const fontSize = fitFontSize(
    line,
    (width + spacing.md) / columnCount - spacing.md
  );

  const currentPosition = isCurrent ? position : null;
  const tiles: TileContent[] = [
    {
      label:
        position && !isCurrent
          ? formatLastKnown(position, line, today)
          : formatMessage('terminal.chainage'),
      value: position && formatChainage(position.km),
    },
    describeSpeed(currentPosition),
    describeDirection(position, line),
    describeGradient(currentPosition),
  ];

  return (
    <Column gap="md" onLayout={handleLayout} style={styles.grid}>
      {chunk(tiles, columnCount).map((rowTiles, rowIndex) => (
        <Row key={rowIndex} gap="md" style={styles.row}>
          {rowTiles.map((tile, columnIndex) => (
            <ValueTile
              key={columnIndex}
              {...tile}
              fontSize={fontSize}
              isCurrent={isCurrent}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  row: { flexGrow: 1, alignItems: 'stretch' },
});
