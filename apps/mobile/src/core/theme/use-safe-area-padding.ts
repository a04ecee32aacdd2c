import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Padding that clears the safe area on every side, by a further `marginPx`. */
export function useSafeAreaPadding(marginPx = 0): ViewStyle {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return {
    paddingTop: top + marginPx,
    paddingRight: right + marginPx,
    paddingBottom: bottom + marginPx,
    paddingLeft: left + marginPx,
  };
}
