import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { RoundButton } from '../components';
import { formatMessage } from '../i18n/format-message';

const ZOOM_FACTOR = 2;

/** The alternative to pinching, for gloves, a mouse and screen readers. */
export function ZoomButtons({
  onZoom,
}: {
  readonly onZoom: (factor: number) => void;
}): ReactNode {
  return (
    <>
      <RoundButton
        isFloating
        icon={Plus}
        label={formatMessage('chart.zoomIn')}
        onPress={() => onZoom(ZOOM_FACTOR)}
      />
      <RoundButton
        isFloating
        icon={Minus}
        label={formatMessage('chart.zoomOut')}
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
    </>
  );
}
