import { type PropsWithChildren, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { Action } from '../button';
import { Box, Text, useAppTheme } from '../primitives';
import { Touchable } from '../touchable';
import { ToastOffsetContext } from './toast-offset';

function renderMessage({
  isVisible,
  text1,
  props: { action },
  hide,
}: ToastConfigParams<{ action?: Action }>) {
  // The library keeps a hidden toast mounted off screen, where a screen reader could still reach it.
  if (!isVisible) return null;
  return (
    <Box
      alignSelf="stretch"
      flexDirection="row"
      alignItems="center"
      marginHorizontal="l"
      paddingHorizontal="l"
      gap="m"
      minHeight={48}
      borderRadius="field"
      backgroundColor="inverseBackground"
    >
      <Text variant="caption" color="inverseText" flex={1} minWidth={0} paddingVertical="m" numberOfLines={4}>
        {text1}
      </Text>
      {action && (
        <Touchable
          accessibilityRole="button"
          label={action.label}
          justifyContent="center"
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="label" color="inversePrimary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});

const TOAST_CONFIG: ToastConfig = { message: renderMessage };

function ToastOverlay({ offset }: { offset: number }) {
  const { sizes, spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  // The toast covers no control: one row of them sits on the keyboard, and two at the bottom of the screen.
  const controlRowHeight = sizes.mainButtonHeight + spacing.xl;
  const bottomOffset = Math.max(keyboardHeight, insets.bottom + controlRowHeight + offset) + controlRowHeight;
  // The library reads its own `bottomOffset` only when a toast appears, and avoids the keyboard only on iOS.
  const toast = (
    <View style={[styles.frame, { bottom: bottomOffset }]}>
      <Toast type="message" config={TOAST_CONFIG} position="bottom" bottomOffset={0} avoidKeyboard={false} />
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
