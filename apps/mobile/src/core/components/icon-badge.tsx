import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, type Tone } from '../theme/theme';
import { useAppTheme } from '../theme/use-app-theme';

const ICON_SIZE_RATIO = 0.55;

interface IconBadgeProps {
  readonly icon: LucideIcon;
  readonly tone: Tone;
  readonly size?: number;
  readonly isSolid?: boolean;
}

export function IconBadge({
  icon: Icon,
  tone,
  size = sizes.iconBadge,
  isSolid,
}: IconBadgeProps): ReactNode {
  const { text, tint, solid, onSolid } = useAppTheme().tones[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: isSolid ? solid : tint },
      ]}
    >
      <Icon size={size * ICON_SIZE_RATIO} color={isSolid ? onSolid : text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
