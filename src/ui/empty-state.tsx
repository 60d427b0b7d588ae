import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { Icon } from './icon';
import { Box, Text } from './primitives';

type EmptyStateProps = PropsWithChildren<{ icon: LucideIcon; title: string; message: string }>;

/** Says why a screen has no content and what to do next. `children` are its buttons. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Box alignItems="center" gap="s" paddingHorizontal="l" paddingVertical="xxl">
      <Box padding="xl" marginBottom="s" borderRadius="full" backgroundColor="softPrimary">
        <Icon icon={icon} color="primary" size={36} />
      </Box>
      <Text variant="heading" role="heading" textAlign="center">
        {title}
      </Text>
      <Text color="muted" textAlign="center">
        {message}
      </Text>
      <Box alignSelf="stretch" gap="s" marginTop="m">
        {children}
      </Box>
    </Box>
  );
}
