import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  TextInput,
} from 'react-native';

import { spacing } from '../theme/theme';

/** Leaves room for the hint or the error below an input. */
const INPUT_MARGIN_PX = spacing.xxl;

function revealFocusedInput(scrollView: ComponentRef<typeof ScrollView>): void {
  const input = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView.getNativeScrollRef();
  if (!input || !viewport?.contains(input)) return;

  const inputBox = input.getBoundingClientRect();
  const viewportBox = viewport.getBoundingClientRect();
  const distancePx = Math.min(
    inputBox.bottom + INPUT_MARGIN_PX - viewportBox.bottom,
    inputBox.top - viewportBox.top
  );
  if (distancePx > 0)
    scrollView.scrollTo({ y: viewport.scrollTop + distancePx });
}

/** Keeps its focused input visible when the keyboard shortens it, which iOS does not do. */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollViewRef.current) revealFocusedInput(scrollViewRef.current);
    });
    return () => subscription.remove();
  }, []);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scrollViewRef}
    />
  );
}
