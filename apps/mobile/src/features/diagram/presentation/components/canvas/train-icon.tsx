import type { Track } from '@railhead/domain';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { IconBadge } from '@/core/components';
import { iconSizes, radii, sizes } from '@/core/theme/theme';
import { createThemedStyles } from '@/core/theme/use-app-theme';

import { PointAnchor } from './anchors';
import { useDiagramScale } from './diagram-scale';
import { centerLane, getTrackCenterPx } from './lanes';

export interface TrainIconProps {
  readonly km: number;
  readonly track: Track;
  /** False greys the icon out: the position is only the last known one. */
  readonly isLive: boolean;
  readonly onPress?: () => void;
}

export function TrainIcon({
  km,
  track,
  isLive,
  onPress,
}: TrainIconProps): ReactNode {
  const styles = useStyles();
  const lane = centerLane(
    getTrackCenterPx(useDiagramScale().lanes, track),
    sizes.touchTarget
  );
  return (
    <PointAnchor km={km} lane={lane} sizePx={sizes.touchTarget}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={styles.touchTarget}
      >
        <View
          testID={isLive ? 'live-train-icon' : 'grey-train-icon'}
          style={styles.outline}
        >
          <IconBadge
            isSolid
            icon={TrainFront}
            tone={isLive ? 'live' : 'neutral'}
            size={iconSizes.lg}
          />
        </View>
      </Pressable>
    </PointAnchor>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  touchTarget: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  outline: {
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: tones.live.onSolid,
  },
}));
