import { type ReactNode, useState } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, useAppTheme } from './primitives';
import { useToastOffset } from './toast/toast-offset';

/** The height kept free under the focused field, for its error message or its chips. */
const FIELD_CLEARANCE = 72;

type ScrollLayout = {
  /** For `KeyboardAwareScrollView`: the distance between the keyboard and the focused field. */
  bottomOffset: number;
  contentPadding: { paddingHorizontal: number; paddingBottom: number };
};

type FooterLayoutProps = { footer?: ReactNode; renderScrollView: (layout: ScrollLayout) => ReactNode };

/** Puts a scroll view above `footer`, which stays clear of the keyboard, the home indicator and the toast. */
export function FooterLayout({ footer, renderScrollView }: FooterLayoutProps) {
  const { spacing } = useAppTheme();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastOffset(footer ? footerHeight : 0);

  return (
    <>
      {renderScrollView({
        bottomOffset: footerHeight + FIELD_CLEARANCE,
        contentPadding: {
          paddingHorizontal: spacing.l,
          paddingBottom: spacing.xl + (footer ? 0 : bottomInset),
        },
      })}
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
