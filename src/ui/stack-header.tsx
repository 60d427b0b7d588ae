import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren } from 'react';
import { commonStrings } from '../i18n/common';
import { closeScreen } from './close-screen';
import { IconButton } from './icon-button';
import { Box, Text } from './primitives';
import { useTitleAnnouncement } from './use-announcement';

/** The header of a pushed screen. `children` are its icon buttons. */
export function StackHeader({ title, children }: PropsWithChildren<{ title?: string }>) {
  useTitleAnnouncement(title);
  return (
    <Box flexDirection="row" alignItems="center" gap="s" paddingHorizontal="l" paddingVertical="s">
      <IconButton icon={ChevronLeft} label={commonStrings.back} onPress={closeScreen} />
      <Box flex={1} paddingLeft="xs">
        {title ? (
          <Text variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        ) : null}
      </Box>
      {children}
    </Box>
  );
}
