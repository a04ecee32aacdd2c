import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii } from '../theme/theme';
import { useAppTheme } from '../theme/use-app-theme';

const BLUR_INTENSITY = 40;

/** A frosted panel above the canvas. Its tint alone keeps text legible, because Android does not blur. */
export function BlurPanel({
  style,
  children,
  ...viewProps
}: ViewProps): ReactNode {
  const { isDark, colors, shadow } = useAppTheme();
  return (
    <View {...viewProps} style={[styles.panel, { boxShadow: shadow }, style]}>
      <BlurView
        intensity={BLUR_INTENSITY}
        tint={isDark ? 'dark' : 'light'}
        style={[StyleSheet.absoluteFill, styles.blur]}
      >
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.frosted }]}
        />
      </BlurView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.xl },
  blur: { borderRadius: radii.xl, overflow: 'hidden' },
});
