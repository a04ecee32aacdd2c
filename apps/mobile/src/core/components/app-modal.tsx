import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Portal } from 'react-native-paper';

import { useAndroidBack } from '../navigation/use-android-back';
import { useSafeAreaPadding } from '../theme/use-safe-area-padding';
import { ModalLayer } from './modal-layer';

interface AppModalProps extends Pick<ViewProps, 'style' | 'children'> {
  readonly onDismiss: () => void;
}

/**
 * Covers the screens, but not the banners, for as long as it is mounted. Paper's
 * `Modal` is unsuitable: on iOS its content ignores `flex` and `maxHeight`.
 */
export function AppModal({
  onDismiss,
  style,
  children,
}: AppModalProps): ReactNode {
  const safeAreaPadding = useSafeAreaPadding();
  useAndroidBack(onDismiss);
  return (
    <Portal>
      <ModalLayer
        kind="dialog"
        onAccessibilityEscape={onDismiss}
        style={[safeAreaPadding, style]}
      >
        {children}
      </ModalLayer>
    </Portal>
  );
}
