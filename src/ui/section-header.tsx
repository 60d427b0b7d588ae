import { type TextAction, Button } from './button';
import { Box, Text } from './primitives';

export function SectionHeader({ title, action }: { title: string; action?: TextAction }) {
  return (
    <Box
      flexDirection="row"
      flexWrap="wrap"
      alignContent="center"
      alignItems="center"
      justifyContent="space-between"
      columnGap="s"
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
