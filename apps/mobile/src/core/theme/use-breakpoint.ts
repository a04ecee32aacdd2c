import { useWindowDimensions } from 'react-native';

import { sizes } from './theme';

interface Breakpoint {
  readonly isWide: boolean;
  readonly isLandscape: boolean;
}

export function useBreakpoint(): Breakpoint {
  const { width, height } = useWindowDimensions();
  return { isWide: width >= sizes.wideBreakpoint, isLandscape: width > height };
}
