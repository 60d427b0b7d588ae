import { type BoxProps, createBox } from '@shopify/restyle';
import { type PropsWithChildren, useRef, useState } from 'react';
import { Platform, Pressable, type PressableProps, type View } from 'react-native';
import { setLastPressedControl } from './accessibility-focus';
import { useAppTheme } from './primitives';
import type { Theme } from './theme/create-app-theme';
import { getVoiceOverProps } from './voiceover-props';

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
  const view = useRef<View>(null);
  return (
    <PressableBox
      ref={view}
      role="button"
      aria-label={label}
      disabled={disabled}
      minHeight={sizes.touchTarget}
      minWidth={sizes.touchTarget}
      opacity={isPressed || disabled ? 0.5 : 1}
      onPress={() => {
        setLastPressedControl(view);
        onPress();
      }}
      onPressIn={() => setIsPressed(true)}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      {...props}
      {...(Platform.OS === 'ios' && getVoiceOverProps(props))}
    />
  );
}
