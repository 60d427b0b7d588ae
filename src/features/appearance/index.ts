export { AppThemeProvider } from './app-theme-provider';
export { FREE_THEME_NAMES } from './display-preferences';
export { LargeTouchRow } from './large-touch-row';
export { ThemePicker } from './theme-picker';
