import { StyleSheet } from 'react-native';
import { commonStrings } from '../../i18n/common';
import { Box, Text, useAppTheme } from '../primitives';
import { Touchable } from '../touchable';
import { useAnnouncement } from '../use-announcement';
import { useIsLargeText } from '../use-is-large-text';
import { hideToast, type ToastContent } from './show-toast';

/** A tap on the message dismisses it. */
export function ToastMessage({ message, action, spokenHint }: Omit<ToastContent, 'id'>) {
  const { sizes } = useAppTheme();
  const isLargeText = useIsLargeText();
  useAnnouncement(message);
  useAnnouncement(spokenHint);

  return (
    <Box
      onAccessibilityEscape={hideToast}
      collapsable={false}
      alignSelf="stretch"
      flexDirection={isLargeText ? 'column' : 'row'}
      marginHorizontal="l"
      borderRadius="field"
      backgroundColor="inverseBackground"
    >
      <Box flex={isLargeText ? undefined : 1} justifyContent="center" minHeight={sizes.touchTarget}>
        <Text
          variant="caption"
          color="inverseText"
          paddingLeft="l"
          paddingRight={action && !isLargeText ? 'none' : 'l'}
          paddingVertical="s"
          numberOfLines={8}
        >
          {message}
        </Text>
        <Box style={StyleSheet.absoluteFill}>
          <Touchable
            accessibilityRole="button"
            label={commonStrings.dismissToast}
            onPress={hideToast}
            flex={1}
          />
        </Box>
      </Box>
      {action && (
        <Touchable
          accessibilityRole="button"
          label={action.label}
          justifyContent="center"
          paddingHorizontal="l"
          maxWidth="50%"
          onPress={() => {
            hideToast();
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
