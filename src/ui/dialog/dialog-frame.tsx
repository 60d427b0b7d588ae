import { type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getLastPressedControl, moveAccessibilityFocus } from '../accessibility-focus';
import { Button } from '../button';
import { DOUBLE_TAP_TIMEOUT_MS } from '../double-tap-timeout';
import { Box, Text } from '../primitives';
import { useAnnouncement } from '../use-announcement';

export type DialogFrameProps = PropsWithChildren<{
  title: string;
  message?: string;
  dismissLabel: string;
  onDismiss: () => void;
}>;

/** Covers a new dialog briefly, so that a double tap on the control that opened it does not answer it. */
function DoubleTapOverlay() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive && <Box style={StyleSheet.absoluteFill} collapsable={false} />;
}

/** A panel at the bottom of its parent, over a scrim. */
export function DialogFrame({ title, message, dismissLabel, onDismiss, children }: DialogFrameProps) {
  const insets = useSafeAreaInsets();
  const heading = useRef<View>(null);
  const [opener] = useState(getLastPressedControl);
  useAnnouncement(message);

  // `title` changes when one dialog replaces another.
  useEffect(() => moveAccessibilityFocus(heading), [title]);
  useEffect(() => () => moveAccessibilityFocus(opener), [opener]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Box style={StyleSheet.absoluteFill} backgroundColor="scrim">
      <Pressable accessible={false} aria-hidden tabIndex={-1} onPress={onDismiss} style={{ flex: 1 }} />
      <Box
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        maxHeight="85%"
        backgroundColor="background"
        borderTopLeftRadius="sheet"
        borderTopRightRadius="sheet"
      >
        <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
          <Box gap="m" padding="l" paddingTop="xl">
            <Text ref={heading} variant="heading" role="heading">
              {title}
            </Text>
            {message ? <Text color="muted">{message}</Text> : null}
            {children}
            <Button variant="neutral" label={dismissLabel} onPress={onDismiss} />
          </Box>
        </ScrollView>
      </Box>
      <DoubleTapOverlay />
    </Box>
  );
}
