import { StyleSheet, useWindowDimensions } from 'react-native';
import { commonStrings } from '../../i18n/common';
import { Box, Text, useAppTheme } from '../primitives';
import { Touchable } from '../touchable';
import { useAnnouncement } from '../use-announcement';
import { useIsLargeText } from '../use-is-large-text';
import { hideToast, type ToastContent } from './show-toast';

const MAX_LINE_COUNT = 8;
const INLINE_ACTION_LAYOUT = { maxWidth: '50%' } as const;
const STACKED_ACTION_LAYOUT = { alignSelf: 'flex-end', paddingBottom: 's' } as const;

type ToastMessageProps = Omit<ToastContent, 'id'> & { maxHeight: number };

/** A tap on the message dismisses it. A message that exceeds `maxHeight` is truncated. */
export function ToastMessage({ message, action, spokenHint, maxHeight }: ToastMessageProps) {
  const { sizes, spacing, textVariants } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  useAnnouncement(message);
  useAnnouncement(spokenHint);

  const stackedActionHeight = Math.max(
    sizes.touchTarget,
    textVariants.label.lineHeight * fontScale + spacing.s,
  );
  const maxTextHeight = maxHeight - 2 * spacing.s - (action && isLargeText ? stackedActionHeight : 0);
  const fittingLineCount = Math.floor(maxTextHeight / (textVariants.caption.lineHeight * fontScale));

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
          numberOfLines={Math.min(Math.max(fittingLineCount, 1), MAX_LINE_COUNT)}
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
          {...(isLargeText ? STACKED_ACTION_LAYOUT : INLINE_ACTION_LAYOUT)}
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
