import { type PropsWithChildren, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useAppTheme } from '../primitives';
import { useIsMotionReduced } from '../use-is-motion-reduced';
import type { ToastContent } from './show-toast';
import { ToastMessage } from './toast-message';
import { ToastOffsetContext } from './toast-offset';

function renderMessage(
  { isVisible, props: { id, ...content } }: ToastConfigParams<ToastContent>,
  maxHeight: number,
) {
  // The library keeps a hidden toast mounted off screen, where a screen reader could still reach it.
  if (!isVisible) return null;
  // A new key has a repeated message announced again.
  return <ToastMessage key={id} {...content} maxHeight={maxHeight} />;
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function ToastOverlay({ offset }: { offset: number }) {
  const { sizes, spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const isMotionReduced = useIsMotionReduced();
  // One row of controls sits on the keyboard.
  const keyboardOffset = keyboardHeight > 0 ? keyboardHeight + sizes.mainButtonHeight + spacing.xl : 0;
  const bottomOffset = Math.max(keyboardOffset, insets.bottom + offset) + spacing.s;
  const maxHeight = windowHeight - bottomOffset - insets.top - spacing.s;
  const config: ToastConfig = { message: (params) => renderMessage(params, maxHeight) };

  // The library reads its own `bottomOffset` only when a toast appears, and avoids the keyboard only on iOS.
  const toast = (
    <View style={[styles.frame, { bottom: bottomOffset }]}>
      <Toast
        type="message"
        config={config}
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      />
    </View>
  );

  // iOS presents sheets above the root view.
  if (Platform.OS !== 'ios') return toast;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toast}</FullWindowOverlay>;
}

export function ToastHost({ children }: PropsWithChildren) {
  const [offset, setOffset] = useState(0);
  return (
    <ToastOffsetContext value={setOffset}>
      {children}
      <ToastOverlay offset={offset} />
    </ToastOffsetContext>
  );
}
