import type { AccessibilityProps } from 'react-native';
import { controlStateStrings } from '../i18n/control-states';

type RoleProps = Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'aria-selected' | 'aria-valuetext'
>;

/**
 * Returns the props that override a control's role and state on iOS. UIKit has no trait for these roles, and
 * React Native substitutes the English words "radio button", "checkbox", "checked" and "expanded".
 */
export function getVoiceOverProps(props: RoleProps): RoleProps {
  const { role, 'aria-checked': isChecked, 'aria-expanded': isExpanded } = props;
  const { checked, unchecked, expanded, collapsed } = controlStateStrings;
  if (role === 'tab') return { role: 'button' };
  if (role === 'radio')
    return { role: 'button', 'aria-checked': undefined, 'aria-selected': isChecked === true };
  if (role === 'checkbox')
    return { role: 'button', 'aria-checked': undefined, 'aria-valuetext': isChecked ? checked : unchecked };
  if (isExpanded === undefined) return {};
  return { 'aria-expanded': undefined, 'aria-valuetext': isExpanded ? expanded : collapsed };
}
