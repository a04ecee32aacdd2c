import { formatChainage } from '@railhead/domain';
import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import {
  FlatList,
  ScrollView,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { radii, spacing } from '@/core/theme/theme';
import { createThemedStyles } from '@/core/theme/use-app-theme';

import { listTimetableCells, type Timetable } from '../../../domain/timetable';
import { formatCellTimes, formatEarlierStart } from '../../format-trip';
import type { PlannedTrip } from '../../running-plan-queries';

const CELL_HEIGHT_PX = 62;
const TRIP_COLUMN_WIDTH_PX = 96;
const STATION_COLUMN_WIDTH_PX = 112;
const MAX_STATION_COLUMN_WIDTH_PX = 164;
const MAX_FONT_SCALE = 2;

interface ColumnProps {
  readonly timetable: Timetable;
  readonly trip: PlannedTrip;
  readonly cellSize: ViewStyle;
}

function TripHeading({ timetable, trip, cellSize }: ColumnProps): ReactNode {
  const styles = useStyles();
  const earlierStart = formatEarlierStart(trip, timetable.date);
  return (
    <TouchableRipple
      role="button"
      onPress={() => router.push(`/trip/${trip.plan.id}`)}
    >
      <View style={[styles.cell, styles.timeCell, cellSize]}>
        <AppText variant="label" tone="primary" numberOfLines={2}>
          {trip.plan.trainCode}
        </AppText>
        {earlierStart ? (
          <AppText variant="caption" tone="neutral" numberOfLines={1}>
            {earlierStart}
          </AppText>
        ) : null}
      </View>
    </TouchableRipple>
  );
}

function TripColumn({ timetable, trip, cellSize }: ColumnProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {listTimetableCells(timetable, trip).map((cell, rowIndex) => (
        <View
          key={rowIndex}
          style={[
            styles.cell,
            styles.timeCell,
            cellSize,
            cell.isBlocked && styles.blockedCell,
          ]}
        >
          <AppText variant="detail" style={styles.times}>
            {formatCellTimes(cell)}
          </AppText>
          {cell.isBlocked && (
            <AppText variant="captionStrong" tone="danger">
              {formatMessage('timetable.blocked')}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

/** A column for each trip. The station column and the row of train codes stay in view. */
export function TimetableTable({
  timetable,
}: {
  readonly timetable: Timetable;
}): ReactNode {
  const styles = useStyles();
  const headingListRef = useRef<FlatList<PlannedTrip>>(null);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const width = TRIP_COLUMN_WIDTH_PX * fontScale;
  const height = CELL_HEIGHT_PX * fontScale;
  const stationCellSize = {
    height,
    width: Math.min(
      STATION_COLUMN_WIDTH_PX * fontScale,
      MAX_STATION_COLUMN_WIDTH_PX
    ),
  };
  const columnProps = { timetable, cellSize: { width, height } };
  const listProps = {
    horizontal: true,
    data: timetable.trips,
    windowSize: 5,
    keyExtractor: ({ plan }: PlannedTrip) => plan.id,
    getItemLayout: (_trips: unknown, index: number) => ({
      index,
      length: width,
      offset: index * width,
    }),
  };

  return (
    <View style={styles.table}>
      <View style={[styles.row, styles.heading]}>
        <View style={[styles.cell, styles.stationCell, stationCellSize]}>
          <AppText variant="label">
            {formatMessage(`direction.${timetable.direction}`)}
          </AppText>
        </View>
        <FlatList
          {...listProps}
          ref={headingListRef}
          scrollEnabled={false}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item }) => (
            <TripHeading {...columnProps} trip={item} />
          )}
        />
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.row}>
        <View>
          {timetable.stations.map(({ stationId, stationName, km }) => (
            <View
              key={stationId}
              style={[styles.cell, styles.stationCell, stationCellSize]}
            >
              <AppText variant="label" numberOfLines={2}>
                {stationName}
              </AppText>
              <AppText variant="caption" tone="neutral" numberOfLines={1}>
                {formatChainage(km)}
              </AppText>
            </View>
          ))}
        </View>
        <FlatList
          {...listProps}
          tabIndex={0}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            headingListRef.current?.scrollToOffset({
              offset: nativeEvent.contentOffset.x,
              animated: false,
            })
          }
          renderItem={({ item }) => <TripColumn {...columnProps} trip={item} />}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  table: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  row: { flexDirection: 'row' },
  heading: { backgroundColor: colors.surface },
  cell: {
    justifyContent: 'center',
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  stationCell: {
    paddingHorizontal: spacing.md,
  },
  timeCell: { alignItems: 'center' },
  blockedCell: { backgroundColor: tones.danger.tint },
  times: { textAlign: 'center', fontVariant: ['tabular-nums'] },
}));
