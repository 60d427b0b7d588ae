import { ActivityIndicator } from 'react-native';
import { Box, Text, useAppTheme } from './primitives';
import { useAnnouncement } from './use-announcement';

export function LoadingState({ message }: { message: string }) {
  const { colors } = useAppTheme();
  useAnnouncement(message);
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" gap="l" padding="xxl">
      <ActivityIndicator size="large" color={colors.primary} aria-label={message} />
      <Text color="muted" textAlign="center">
        {message}
      </Text>
    </Box>
  );
}
