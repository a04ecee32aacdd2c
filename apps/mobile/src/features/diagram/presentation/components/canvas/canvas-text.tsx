import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '@/core/components';

/** Text in a box of fixed size. The lists beside the diagram carry the same values at any font scale. */
export function CanvasText(props: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText
      variant="caption"
      numberOfLines={1}
      allowFontScaling={false}
      selectable={false}
      {...props}
    />
  );
}
