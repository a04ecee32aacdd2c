import type { ReactNode } from 'react';
import { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useAppTheme } from '../theme/use-app-theme';

/** Defines the amber hatching of a work site, for `fill="url(#<id>)"`. */
export function HatchPattern({ id }: { readonly id: string }): ReactNode {
  const { tint, solid } = useAppTheme().tones.warning;
  return (
    <Defs>
      <Pattern id={id} width={8} height={8} patternUnits="userSpaceOnUse">
        <Rect width={8} height={8} fill={tint} />
        <Path d="M-2 2 2-2M0 8 8 0M6 10 10 6" stroke={solid} strokeWidth={2} />
      </Pattern>
    </Defs>
  );
}
