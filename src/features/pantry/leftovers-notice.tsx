import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { joinSpokenParts } from '../../i18n/join-text';
import { leftoverStrings } from '../../i18n/leftovers';
import { leftoversQuery } from '../../storage/queries/leftovers';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/primitives';
import { Touchable } from '../../ui/touchable';
import { useActiveHome, useStorageQuery, useToday } from '../data-access';

export function LeftoversNotice() {
  const leftovers = useStorageQuery(leftoversQuery, { homeId: useActiveHome().id, today: useToday() });
  if (leftovers.length === 0) return null;

  const countText = leftoverStrings.productCount(new Set(leftovers.map(({ product }) => product.id)).size);
  return (
    <Touchable
      accessibilityRole="button"
      label={joinSpokenParts([leftoverStrings.title, countText])}
      onPress={() => router.navigate('/leftovers')}
      flexDirection="row"
      alignItems="center"
      gap="s"
      marginTop="s"
      paddingHorizontal="l"
      borderRadius="card"
      backgroundColor="card"
    >
      <Icon icon={Hourglass} color="primary" size={18} />
      <Text variant="label" color="text" flex={1}>
        {leftoverStrings.title}
      </Text>
      <Text variant="caption">{countText}</Text>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Touchable>
  );
}
