import type { ColorScheme } from './palettes';

export const COLOR_BLINDNESS_MODES = ['none', 'protanopia', 'deuteranopia', 'tritanopia'] as const;

export type ColorBlindnessMode = (typeof COLOR_BLINDNESS_MODES)[number];

/** The colours that carry meaning. A colour-blindness mode replaces all of them. */
type SignalColors = {
  scores: [a: string, b: string, c: string, d: string, e: string];
  danger: Record<ColorScheme, string>;
  warning: Record<ColorScheme, string>;
  /** The hues from which the backgrounds of danger and warning text are mixed. */
  dangerTint: string;
  warningTint: string;
  chartSeries: string[];
};

const RED_GREEN_SAFE_COLORS: SignalColors = {
  scores: ['#1C5CD6', '#7CBDF5', '#F2DC4B', '#CF7E00', '#7A4A12'],
  danger: { light: '#7A3E00', dark: '#FFC078' },
  warning: { light: '#12508F', dark: '#9CCBFA' },
  dangerTint: '#F08C00',
  warningTint: '#3D95E8',
  chartSeries: ['#1B6FC2', '#CF8200', '#7CC4F2', '#7F5018', '#F0DC42', '#8C8C8C'],
};

export const SIGNAL_COLORS: Record<ColorBlindnessMode, SignalColors> = {
  none: {
    scores: ['#038141', '#6CA820', '#F2C200', '#EE8100', '#E63E11'],
    danger: { light: '#A3261A', dark: '#FFB0A6' },
    warning: { light: '#755000', dark: '#F5CF75' },
    dangerTint: '#E8503A',
    warningTint: '#F2B200',
    chartSeries: ['#2E8B5B', '#3D8FB0', '#E0A030', '#A48AC4', '#E07B67', '#8A948D'],
  },
  protanopia: RED_GREEN_SAFE_COLORS,
  deuteranopia: RED_GREEN_SAFE_COLORS,
  tritanopia: {
    scores: ['#007580', '#4FD0DB', '#B0A8A8', '#FF7F96', '#C4101F'],
    danger: { light: '#A8101F', dark: '#FFABB3' },
    warning: { light: '#005F68', dark: '#86DDE6' },
    dangerTint: '#E8384A',
    warningTint: '#19AEBD',
    chartSeries: ['#008591', '#D92638', '#6FD8E2', '#FF9FB0', '#7A425E', '#8C8C8C'],
  },
};
