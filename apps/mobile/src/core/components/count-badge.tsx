import type { ReactNode } from 'react';
import { Badge } from 'react-native-paper';

import { fontFamilies, type Tone, typography } from '../theme/theme';
import { useAppTheme } from '../theme/use-app-theme';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  readonly count: number;
  readonly tone: Tone;
}

/** Renders nothing when `count` is zero. */
export function CountBadge({ count, tone }: CountBadgeProps): ReactNode {
  const { solid, onSolid } = useAppTheme().tones[tone];
  if (count === 0) return null;
  return (
    <Badge
      maxFontSizeMultiplier={1}
      style={{
        backgroundColor: solid,
        color: onSolid,
        fontFamily: fontFamilies.semibold,
        fontSize: typography.caption.fontSize,
      }}
    >
      {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
    </Badge>
  );
}
