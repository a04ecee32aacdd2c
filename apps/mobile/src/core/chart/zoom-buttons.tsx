import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactNode } from 'react';

import { RoundButton, Row } from '../components';
import { formatMessage } from '../i18n/format-message';
import { radii } from '../theme/theme';
import { createThemedStyles } from '../theme/use-app-theme';

const ZOOM_FACTOR = 2;

/** The alternative to pinching, for gloves, a mouse and screen readers. `children` are further buttons. */
export function ZoomButtons({
  onZoom,
  children,
}: PropsWithChildren<{
  readonly onZoom: (factor: number) => void;
}>): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xxs" style={styles.group}>
      {children}
      <RoundButton
        isTransparent
        icon={Minus}
        label={formatMessage('chart.zoomOut')}
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
      <RoundButton
        isTransparent
        icon={Plus}
        label={formatMessage('chart.zoomIn')}
        onPress={() => onZoom(ZOOM_FACTOR)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  group: {
    borderRadius: radii.full,
    backgroundColor: colors.raised,
    boxShadow: shadow,
  },
}));
