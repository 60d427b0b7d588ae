import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './icon';
import { Text, useAppTheme } from './primitives';
import type { ThemeColor } from './theme/create-app-theme';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { color: 'onPrimary', backgroundColor: 'primary' },
  secondary: { color: 'primary', backgroundColor: 'softPrimary' },
  neutral: { color: 'text', backgroundColor: 'subtle' },
  danger: { color: 'danger', backgroundColor: 'softDanger' },
  text: { color: 'primary', backgroundColor: 'transparent' },
} satisfies Record<string, { color: ThemeColor; backgroundColor: ThemeColor }>;

/** A labelled callback that a component shows as a button. */
export type Action = { label: string; onPress: () => void };

export type TextAction = Action & {
  /** Replaces `label` for screen readers when the visible text needs its context. */
  screenReaderLabel?: string;
};

type ButtonProps = TextAction & {
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isDisabled?: boolean;
};

export function Button({
  label,
  screenReaderLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
}: ButtonProps) {
  const { sizes } = useAppTheme();
  const { color, backgroundColor } = VARIANT_COLORS[variant];
  const isText = variant === 'text';
  return (
    <Touchable
      accessibilityRole="button"
      label={screenReaderLabel}
      onPress={onPress}
      disabled={isDisabled}
      backgroundColor={backgroundColor}
      minHeight={isText ? sizes.touchTarget : sizes.mainButtonHeight}
      paddingHorizontal={isText ? 'xs' : 'l'}
      paddingVertical="s"
      borderRadius="card"
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="s"
    >
      {icon && <Icon icon={icon} color={color} size={isText ? 18 : 22} />}
      <Text variant={isText ? 'label' : 'strong'} color={color} textAlign="center" flexShrink={1}>
        {label}
      </Text>
    </Touchable>
  );
}
