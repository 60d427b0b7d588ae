import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, useAppTheme } from './primitives';
import { useToastOffset } from './toast/toast-offset';

/** The height kept free under the focused field, for its error message or its chips. */
const FIELD_CLEARANCE = 72;

/** Scrolling content above a `footer` for the main action. The keyboard covers neither the footer nor the focused field. */
export function ScreenBody({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const { spacing } = useAppTheme();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastOffset(footer ? footerHeight : 0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          gap: spacing.m,
          paddingHorizontal: spacing.l,
          paddingBottom: spacing.xl + (footer ? 0 : bottomInset),
        }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Box
            backgroundColor="card"
            borderTopWidth={1}
            borderColor="divider"
            style={{ paddingBottom: bottomInset }}
          >
            <Box
              gap="s"
              paddingHorizontal="l"
              paddingVertical="m"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </Box>
          </Box>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}
