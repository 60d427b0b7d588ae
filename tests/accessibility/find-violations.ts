import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { HostElement } from '../support/controls';

/** The roles that the platform's screen reader speaks in Turkish, each with the state that it must report. */
const REQUIRED_STATES: Record<string, string | null> = {
  button: null,
  link: null,
  switch: 'checked',
  ...(Platform.OS === 'android' && { checkbox: 'checked', radio: 'checked', tab: 'selected' }),
};

const ENGLISH_WORDS = new Set(
  'add back button cancel close delete done edit false icon menu nan next null object previous remove save search select settings the true undefined'.split(
    ' ',
  ),
);
const IDENTIFIER = /^[a-z]+[A-Z_]/;

const getRole = ({ props }: HostElement): string => props.role ?? props.accessibilityRole;
const getLabel = ({ props }: HostElement): string => props['aria-label'] ?? props.accessibilityLabel ?? '';
const isHost = ({ type }: HostElement) => typeof type === 'string';
const isTextInput = ({ type }: HostElement) => String(type) === 'TextInput';
const isPressable = ({ props }: HostElement) => Boolean(props.onClick ?? props.onPress);

function hasAccessibleAncestor({ parent }: HostElement): boolean {
  if (!parent) return false;
  return (isHost(parent) && parent.props.accessible === true) || hasAccessibleAncestor(parent);
}

function checkLabel(label: string): string | null {
  const words = label.match(/[\p{L}\p{N}_]+/gu);
  if (!words) return 'has no label';
  const isForeign = (word: string) => ENGLISH_WORDS.has(word.toLowerCase()) || IDENTIFIER.test(word);
  return words.some(isForeign) ? 'has a label that is not Turkish' : null;
}

function checkRole(control: HostElement): string | null {
  const requiredState = REQUIRED_STATES[getRole(control)];
  const state = control.props.accessibilityState ?? {};
  if (requiredState === undefined) return 'has no supported role';
  if (requiredState && typeof state[requiredState] !== 'boolean') return `has no ${requiredState} state`;
  if (Platform.OS === 'ios' && state.expanded) return 'has a state that VoiceOver speaks in English';
  return null;
}

function checkElement(element: HostElement): string[] {
  const { props, type } = element;
  const needsLabel = isPressable(element) || isTextInput(element) || getRole(element) === 'img';
  const isFocusable = isTextInput(element) || (props.accessible === true && String(type) !== 'Text');
  return [
    needsLabel && checkLabel(getLabel(element)),
    isPressable(element) && !isTextInput(element) && checkRole(element),
    // VoiceOver cannot reach such an element, and TalkBack stops at it a second time.
    isFocusable && hasAccessibleAncestor(element) && 'is nested in an accessible element',
    (props['aria-live'] ?? props.accessibilityLiveRegion) && 'is a live region, which iOS ignores',
  ]
    .filter(Boolean)
    .map((problem) => `"${getLabel(element)}" ${problem}`);
}

/** Checks every rendered element that a screen reader can reach. */
export function findViolations(): string[] {
  const cache = new WeakMap();
  return screen.UNSAFE_root.findAll(
    (element) => isHost(element) && !isHiddenFromAccessibility(element, { cache }),
  ).flatMap(checkElement);
}
