import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { commonStrings } from '../i18n/common';
import { closeScreen } from './close-screen';
import { IconButton } from './icon-button';
import { Box, Text } from './primitives';
import { Screen } from './screen';
import { ScreenBody } from './screen-body';
import { useTitleAnnouncement } from './use-announcement';

export function SheetHeader({ title }: { title: string }) {
  useTitleAnnouncement(title);
  return (
    <Box flexDirection="row" alignItems="center" gap="s" paddingHorizontal="l" paddingVertical="m">
      <Text variant="heading" role="heading" flex={1} numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <IconButton icon={X} label={commonStrings.close} onPress={closeScreen} />
    </Box>
  );
}

/** The frame of a route in the `(sheets)` group. */
export function SheetScreen({
  title,
  footer,
  children,
}: PropsWithChildren<{ title: string; footer?: ReactNode }>) {
  return (
    <Screen isSheet>
      <SheetHeader title={title} />
      <ScreenBody footer={footer}>{children}</ScreenBody>
    </Screen>
  );
}
