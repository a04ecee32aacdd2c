import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  FadeInLeft,
  FadeInRight,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BlurPanel } from '@/core/components';
import { radii, sizes, spacing } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/use-app-theme';

import type { DiagramLayout } from './_diagram-layout';

const COLLAPSED_SHEET_HEIGHT_PX = 84;

interface PanelProps extends PropsWithChildren {
  readonly layout: DiagramLayout;
  readonly search: ReactNode;
  readonly controls: ReactNode;
  /** The record that `children` show, or undefined for the list. A change slides them in, scrolled to the top. */
  readonly detailId: string | undefined;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <BlurPanel style={[style, styles.sheetBackground]} />;
}

function SlidingContent({
  isDetail,
  children,
}: PropsWithChildren<{ readonly isDetail: boolean }>): ReactNode {
  return (
    <Animated.View entering={isDetail ? FadeInRight : FadeInLeft}>
      {children}
    </Animated.View>
  );
}

export function SheetPanel({
  layout,
  search,
  controls,
  detailId,
  children,
}: PanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  // In a browser, a covered screen has no height, which collapses the sheet.
  const [hasHeight, setHasHeight] = useState(true);
  const sheetTop = useSharedValue(0);
  const controlsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: sheetTop.get() }],
  }));

  return (
    <>
      <Animated.View
        style={[styles.controls, styles.aboveSheet, controlsStyle]}
        onLayout={({ nativeEvent }) =>
          setHasHeight(nativeEvent.layout.height > 0)
        }
      >
        {controls}
      </Animated.View>
      <BottomSheet
        key={String(hasHeight)}
        index={1}
        snapPoints={[
          COLLAPSED_SHEET_HEIGHT_PX,
          layout.sheetHeight,
          layout.expandedSheetHeight,
        ]}
        enableDynamicSizing={false}
        animateOnMount={false}
        animatedPosition={sheetTop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        // By default the sheet is one accessibility element that hides its content.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <BottomSheetScrollView
          key={detailId}
          contentContainerStyle={styles.sheetContent}
        >
          <SlidingContent isDetail={detailId !== undefined}>
            {children}
          </SlidingContent>
        </BottomSheetScrollView>
      </BottomSheet>
      <View style={[styles.floatingSearch, { top: insets.top + spacing.sm }]}>
        {search}
      </View>
    </>
  );
}

function SheetHandle(): ReactNode {
  const { colors } = useAppTheme();
  return <View style={[styles.handle, { backgroundColor: colors.tunnel }]} />;
}

export function SidePanel({
  layout,
  search,
  controls,
  detailId,
  children,
}: PanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <>
      <View
        style={[
          styles.controls,
          { top: insets.top + spacing.md, right: insets.right + spacing.md },
        ]}
      >
        {controls}
      </View>
      <View
        style={[
          styles.side,
          { top: insets.top, left: insets.left, width: layout.sidePanelWidth },
        ]}
      >
        {search}
        <BlurPanel style={styles.sidePanel}>
          <ScrollView key={detailId} contentContainerStyle={styles.sideContent}>
            <SlidingContent isDetail={detailId !== undefined}>
              {children}
            </SlidingContent>
          </ScrollView>
        </BlurPanel>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute' },
  aboveSheet: { top: -sizes.touchTarget - spacing.sm, right: spacing.md },
  floatingSearch: { position: 'absolute', left: spacing.md, right: spacing.md },
  sheetBackground: { bottom: -radii.xl },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
  },
  sheetContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  side: {
    position: 'absolute',
    bottom: 0,
    gap: spacing.md,
    padding: spacing.md,
  },
  sidePanel: { flex: 1 },
  sideContent: { padding: spacing.lg },
});
