import type { TextStyle } from 'react-native';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;
export type SpacingName = keyof typeof spacing;

export const radii = { sm: 6, md: 12, lg: 16, xl: 28, full: 999 } as const;

export const iconSizes = { sm: 16, md: 22, lg: 28, xl: 40 } as const;

export const sizes = {
  touchTarget: 48,
  control: 54,
  iconBadge: 44,
  sidePanelWidth: 400,
  dialogWidth: 480,
  contentWidth: 720,
  wideBreakpoint: 900,
} as const;

export const opacities = { disabled: 0.45, pressed: 0.6 } as const;

/** One family a weight: Android does not select a weight of a loaded font. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 48, lineHeight: 56 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28 },
  strong: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
  },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** Each tone has one meaning; see LOOK.md. */
export type Tone = 'primary' | 'live' | 'warning' | 'danger' | 'neutral';

interface ToneColors {
  /** Text and icons on the page, a card or `tint`. */
  readonly text: string;
  readonly tint: string;
  readonly solid: string;
  readonly onSolid: string;
}

export interface AppTheme {
  readonly isDark: boolean;
  readonly tones: Readonly<Record<Tone, ToneColors>>;
  readonly colors: {
    readonly background: string;
    /** Fields and cards. */
    readonly surface: string;
    /** Dialogs, labels and selected segments. */
    readonly raised: string;
    readonly frosted: string;
    readonly text: string;
    readonly divider: string;
    readonly canvas: string;
    readonly grid: string;
    readonly track: string;
    readonly tunnel: string;
    readonly gentleGradient: string;
    readonly steepGradient: string;
    readonly backdrop: string;
  };
  readonly shadow: string;
}

export const lightTheme: AppTheme = {
  isDark: false,
  tones: {
    primary: {
      text: '#17793A',
      tint: '#E6F2EA',
      solid: '#17793A',
      onSolid: '#FFFFFF',
    },
    live: {
      text: '#0B63DB',
      tint: '#E4EEFC',
      solid: '#0B63DB',
      onSolid: '#FFFFFF',
    },
    warning: {
      text: '#9A5B00',
      tint: '#FBF0DC',
      solid: '#F2A81D',
      onSolid: '#1F1400',
    },
    danger: {
      text: '#D0211C',
      tint: '#FDEDEC',
      solid: '#D0211C',
      onSolid: '#FFFFFF',
    },
    neutral: {
      text: '#5C6169',
      tint: '#E9EBEE',
      solid: '#5C6169',
      onSolid: '#FFFFFF',
    },
  },
  colors: {
    background: '#FFFFFF',
    surface: '#F2F3F5',
    raised: '#FFFFFF',
    frosted: 'rgba(255, 255, 255, 0.9)',
    text: '#111315',
    divider: '#E3E5E8',
    canvas: '#EDF3F0',
    grid: '#D9E2DE',
    track: '#3A4048',
    tunnel: '#C2C8D0',
    gentleGradient: '#D3E5DA',
    steepGradient: '#9CC4AA',
    backdrop: 'rgba(14, 17, 19, 0.5)',
  },
  shadow: '0 4px 16px rgba(14, 17, 19, 0.14)',
};

export const darkTheme: AppTheme = {
  isDark: true,
  tones: {
    primary: {
      text: '#5FD080',
      tint: '#17301F',
      solid: '#17793A',
      onSolid: '#FFFFFF',
    },
    live: {
      text: '#6FAEFF',
      tint: '#14283F',
      solid: '#1F6FE5',
      onSolid: '#FFFFFF',
    },
    warning: {
      text: '#F5B84A',
      tint: '#36290F',
      solid: '#F2A81D',
      onSolid: '#1F1400',
    },
    danger: {
      text: '#FF8A80',
      tint: '#3D1917',
      solid: '#D0211C',
      onSolid: '#FFFFFF',
    },
    neutral: {
      text: '#A9B0B8',
      tint: '#282E34',
      solid: '#666D76',
      onSolid: '#FFFFFF',
    },
  },
  colors: {
    background: '#0E1113',
    surface: '#1B2024',
    raised: '#282E34',
    frosted: 'rgba(22, 26, 29, 0.92)',
    text: '#F5F6F7',
    divider: '#30373D',
    canvas: '#121A17',
    grid: '#24302B',
    track: '#8A939D',
    tunnel: '#3B444D',
    gentleGradient: '#1C2E24',
    steepGradient: '#2A5239',
    backdrop: 'rgba(0, 0, 0, 0.7)',
  },
  shadow: '0 4px 16px rgba(0, 0, 0, 0.5)',
};
