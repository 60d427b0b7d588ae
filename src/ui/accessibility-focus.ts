import type { RefObject } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';

type ViewRef = RefObject<HostInstance | null>;

/** The native view is mounted after React's commit, and cannot take the focus before that. */
const FOCUS_DELAY_MS = 200;

let lastPressedControl: ViewRef = { current: null };

export function setLastPressedControl(control: ViewRef): void {
  lastPressedControl = control;
}

export function getLastPressedControl(): ViewRef {
  return lastPressedControl;
}

/** Moves the screen reader's focus to `view`, unless that is unmounted meanwhile. */
export function moveAccessibilityFocus(view: ViewRef): void {
  setTimeout(() => {
    if (view.current) AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
  }, FOCUS_DELAY_MS);
}
