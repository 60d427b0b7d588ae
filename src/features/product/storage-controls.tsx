import type { LucideIcon } from 'lucide-react-native';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { StorageLocation } from '../../domain/catalogue/storage-location';
import { locationNames, storageStrings } from '../../i18n/package-storage';
import type { Action } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { DISPLAYED_LOCATIONS, LOCATION_ICONS } from '../../ui/location-icons';
import { Box, Text } from '../../ui/primitives';
import { Touchable } from '../../ui/touchable';

type StorageOptionProps = Action & { icon: LucideIcon; role: 'radio' | 'checkbox'; isSelected: boolean };

function StorageOption({ icon, isSelected, ...touchableProps }: StorageOptionProps) {
  const color = isSelected ? 'primary' : 'muted';
  return (
    <Touchable
      {...touchableProps}
      aria-checked={isSelected}
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      padding="xxs"
      borderRadius="field"
      borderWidth={1}
      borderColor={isSelected ? 'primary' : 'transparent'}
      backgroundColor={isSelected ? 'softPrimary' : 'transparent'}
    >
      <Icon icon={icon} color={color} size={18} />
      <Text variant="badge" color={color}>
        {touchableProps.label}
      </Text>
    </Touchable>
  );
}

type StorageControlsProps = {
  location: StorageLocation;
  isOpened: boolean;
  onMove: (location: StorageLocation) => void;
  onToggleOpened: () => void;
};

export function StorageControls({ location, isOpened, onMove, onToggleOpened }: StorageControlsProps) {
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="xs" paddingHorizontal="m" paddingBottom="m">
      <Box
        role="radiogroup"
        aria-label={storageStrings.location}
        flexDirection="row"
        flexWrap="wrap"
        flexGrow={3}
        flexShrink={1}
      >
        {DISPLAYED_LOCATIONS.map((option) => (
          <StorageOption
            key={option}
            role="radio"
            icon={LOCATION_ICONS[option]}
            label={locationNames[option]}
            isSelected={option === location}
            onPress={() => {
              if (option !== location) onMove(option);
            }}
          />
        ))}
      </Box>
      <StorageOption
        role="checkbox"
        icon={PackageOpen}
        label={storageStrings.openedToggle}
        isSelected={isOpened}
        onPress={onToggleOpened}
      />
    </Box>
  );
}
