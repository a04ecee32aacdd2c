import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { FeedbackHost } from '../feedback/feedback-host';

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
        <SafeAreaInsetsContext
          value={hasBanner ? { ...insets, top: 0 } : insets}
        >
          <View style={styles.fill}>
            <Portal.Host>
              {children}
              <FeedbackHost />
            </Portal.Host>
            {overlays}
          </View>
        </SafeAreaInsetsContext>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
