import type { LucideIcon } from 'lucide-react-native';
import type { Action } from './button';
import { Icon } from './icon';
import type { ThemeColor } from './theme/create-app-theme';
import { Touchable, type TouchableProps } from './touchable';

const VARIANT_COLORS = {
  card: { color: 'text', backgroundColor: 'card' },
  primary: { color: 'onPrimary', backgroundColor: 'primary' },
  secondary: { color: 'primary', backgroundColor: 'softPrimary' },
  plain: { color: 'text', backgroundColor: 'transparent' },
} satisfies Record<string, { color: ThemeColor; backgroundColor: ThemeColor }>;

type IconButtonProps = Action &
  Pick<TouchableProps, 'onLongPress' | 'onPressOut'> & {
    icon: LucideIcon;
    variant?: keyof typeof VARIANT_COLORS;
    isDisabled?: boolean;
  };

export function IconButton({
  label,
  onPress,
  icon,
  variant = 'card',
  isDisabled,
  ...pressHandlers
}: IconButtonProps) {
  const { color, backgroundColor } = VARIANT_COLORS[variant];
  return (
    <Touchable
      accessibilityRole="button"
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      backgroundColor={backgroundColor}
      borderRadius="full"
      alignItems="center"
      justifyContent="center"
      {...pressHandlers}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}
