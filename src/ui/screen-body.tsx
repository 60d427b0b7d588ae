import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { FooterLayout } from './footer-layout';
import { useAppTheme } from './primitives';

/** Scrolling content above a `footer` for the main action. The keyboard covers neither the footer nor the focused field. */
export function ScreenBody({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const { spacing } = useAppTheme();
  return (
    <FooterLayout
      footer={footer}
      renderScrollView={({ bottomOffset, contentPadding }) => (
        <KeyboardAwareScrollView
          bottomOffset={bottomOffset}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, gap: spacing.m, ...contentPadding }}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
    />
  );
}
