// Metro evaluates a module at its first `require`, so these stay out of the app's startup.
// `import()` would do the same, but Jest cannot run it without experimental ES module support.
/* eslint-disable @typescript-eslint/no-require-imports */
import type * as Billing from 'expo-iap';
import type * as ImageManipulator from 'expo-image-manipulator';
import type * as Ocr from 'expo-mlkit-ocr';
import type * as Speech from 'expo-speech-recognition';
import type * as Ads from 'react-native-google-mobile-ads';
import type * as NativeChart from './chart/native-chart';

export const loadAdsModule = (): typeof Ads => require('react-native-google-mobile-ads');
export const loadBillingModule = (): typeof Billing => require('expo-iap');
export const loadChartModule = (): typeof NativeChart => require('./chart/native-chart');
export const loadImageModule = (): typeof ImageManipulator => require('expo-image-manipulator');
export const loadOcrModule = (): typeof Ocr => require('expo-mlkit-ocr');
export const loadSpeechModule = (): typeof Speech.ExpoSpeechRecognitionModule =>
  require('expo-speech-recognition').ExpoSpeechRecognitionModule;
