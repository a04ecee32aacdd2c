import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radii, type Tone } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/use-app-theme';

const TILE_SIZE_PX = 76;

interface PhotoTileProps extends PropsWithChildren {
  readonly label: string;
  readonly tone?: Tone;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

/** A square button that holds a thumbnail or an icon. */
export function PhotoTile({
  label,
  tone = 'neutral',
  isDisabled,
  onPress,
  children,
}: PhotoTileProps): ReactNode {
  const { tint } = useAppTheme().tones[tone];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: tint }]}
    >
      <View style={styles.content}>{children}</View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, borderRadius: radii.md },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
