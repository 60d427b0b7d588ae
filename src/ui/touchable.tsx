import { type BoxProps, createBox } from '@shopify/restyle';
import { type PropsWithChildren, useState } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useAppTheme } from './primitives';
import type { Theme } from './theme/create-app-theme';

type PressableBoxProps = PropsWithChildren<Omit<PressableProps, 'children' | 'style'>>;

const PressableBox = createBox<Theme, PressableBoxProps>(Pressable);

export type TouchableProps = BoxProps<Theme> &
  PressableBoxProps & {
    /** What the screen reader announces. */
    label: string;
    onPress: () => void;
  };

/** The base of every control: labelled, at least as large as the touch target, and dimmed while pressed. */
export function Touchable({ label, onPress, onPressOut, disabled, ...props }: TouchableProps) {
  const { sizes } = useAppTheme();
  const [isPressed, setIsPressed] = useState(false);
  return (
    <PressableBox
      role="button"
      aria-label={label}
      disabled={disabled}
      minHeight={sizes.touchTarget}
      minWidth={sizes.touchTarget}
      opacity={isPressed || disabled ? 0.5 : 1}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      {...props}
    />
  );
}
