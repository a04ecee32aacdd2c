import {
  type PropsWithChildren,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { LayerStack, ModalLayer } from '../components/modal-layer';
import { FeedbackHost } from '../feedback/feedback-host';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';

interface AppFrameProps extends PropsWithChildren {
  readonly banners?: ReactNode;
  readonly overlays?: ReactNode;
}

/** Stacks screens, dialogs and overlays, below banners that none of them can cover. */
export function AppFrame({
  banners,
  overlays,
  children,
}: AppFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [hasBanner, setHasBanner] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const contentInsets = useMemo(
    () => ({
      ...insets,
      top: hasBanner ? 0 : insets.top,
      bottom: isKeyboardVisible ? 0 : insets.bottom,
    }),
    [insets, hasBanner, isKeyboardVisible]
  );
  return (
    <View style={[styles.fill, hasBanner && { paddingTop: insets.top }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={{ paddingLeft: insets.left, paddingRight: insets.right }}
          onLayout={({ nativeEvent }) =>
            setHasBanner(nativeEvent.layout.height > 0)
          }
        >
          {banners}
        </View>
        <SafeAreaInsetsContext value={contentInsets}>
          <View style={styles.fill}>
            <LayerStack>
              <Portal.Host>
                <ModalLayer kind="screen">{children}</ModalLayer>
                <FeedbackHost />
              </Portal.Host>
              {overlays}
            </LayerStack>
          </View>
        </SafeAreaInsetsContext>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
