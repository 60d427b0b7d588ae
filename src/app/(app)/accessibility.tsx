export { AccessibilityScreen as default } from '../../features/appearance/accessibility-screen';
