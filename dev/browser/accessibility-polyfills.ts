import { AccessibilityInfo, Dimensions } from 'react-native';

const DEFAULT_FONT_SIZE_PX = 16;

// react-native-web lacks this function. Its host instances are DOM elements.
AccessibilityInfo.sendAccessibilityEvent = (view, eventType) => {
  if (eventType === 'focus') view.focus();
};

// react-native-web always reports a `fontScale` of 1. After a resize it follows the document's font size.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX;
});
