import { type Action, Button } from './button';
import { Box, Text } from './primitives';

export function SectionHeader({ title, action }: { title: string; action?: Action }) {
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      justifyContent="space-between"
      gap="s"
      paddingLeft="xs"
      minHeight={40}
    >
      <Text variant="label" role="heading" flexShrink={1}>
        {title}
      </Text>
      {action && <Button variant="text" {...action} />}
    </Box>
  );
}
