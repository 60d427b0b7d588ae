import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type PropsWithChildren, useState } from 'react';
import { Icon } from './icon';
import { Box, Text } from './primitives';
import { Touchable } from './touchable';

type DisclosureProps = PropsWithChildren<{
  title: string;
  /** Expands the content, for example because a field in it has an error. It stays expanded afterwards. */
  mustExpand?: boolean;
}>;

export function Disclosure({ title, mustExpand, children }: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (mustExpand && !isExpanded) setIsExpanded(true);

  return (
    <Box>
      <Touchable
        accessibilityRole="button"
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        flexDirection="row"
        alignItems="center"
        gap="xs"
      >
        <Text variant="label" color="primary" flexShrink={1}>
          {title}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="primary" size={18} />
      </Touchable>
      {isExpanded && <Box gap="m">{children}</Box>}
    </Box>
  );
}
