import { StyleSheet, useColorScheme } from 'react-native';

const LIGHT_THEME = {
  primary: '#0b6fa4',
  onPrimary: '#ffffff',
  accent: '#0b6fa4',
  background: '#ffffff',
  /** Sheets, dialogs and controls above the map. */
  surface: '#ffffff',
  panel: '#eaf3f7',
  divider: '#d5dde2',
  fieldBorder: '#84919a',
  text: '#111111',
  secondaryText: '#5f6b73',
  planned: '#5f6b73',
  recording: '#c62828',
  paused: '#8a5a00',
  finished: '#1b8049',
  error: '#c62828',
  errorPanel: '#fdecea',
  warningPanel: '#fff4d9',
  /** The recording bar and destructive buttons, with `onPrimary` text. */
  danger: '#c62828',
  scrim: 'rgba(0, 0, 0, 0.55)',
  viewerBackground: '#000000',
  mapBackground: '#e9eee4',
  mapGrid: 'rgba(60, 80, 60, 0.14)',
  footprintFill: 'rgba(242, 106, 0, 0.5)',
  otherEventsFill: 'rgba(123, 79, 214, 0.3)',
  mapPath: '#8f2d00',
  trimmedPath: '#78838b',
  uncoveredFill: 'rgba(255, 230, 0, 0.55)',
  uncoveredStroke: '#5c5200',
  boundaryStroke: '#26343d',
  mapLabel: 'rgba(255, 255, 255, 0.8)',
};

export type Theme = typeof LIGHT_THEME;
export type ThemeColor = keyof Theme;

const DARK_THEME: Theme = {
  ...LIGHT_THEME,
  accent: '#3fb9f2',
  background: '#090909',
  surface: '#141a1e',
  panel: '#1d262c',
  divider: '#2c363d',
  fieldBorder: '#66737c',
  text: '#ffffff',
  secondaryText: '#a5b0b8',
  planned: '#a5b0b8',
  recording: '#ff8a80',
  paused: '#ffc266',
  finished: '#5fd394',
  error: '#ff8a80',
  errorPanel: '#3a1715',
  warningPanel: '#33270d',
  scrim: 'rgba(0, 0, 0, 0.7)',
  mapBackground: '#222a27',
  mapGrid: 'rgba(220, 240, 220, 0.1)',
  footprintFill: 'rgba(255, 128, 26, 0.65)',
  otherEventsFill: 'rgba(156, 120, 255, 0.35)',
  mapPath: '#ffe9d9',
  trimmedPath: '#97a2aa',
  boundaryStroke: '#ffffff',
  mapLabel: 'rgba(9, 9, 9, 0.72)',
};

export const MAP_COLORS = {
  footprint: '#f26a00',
  uncovered: '#f5d400',
  position: '#0b6fa4',
  stalePosition: '#5f6b73',
  accuracyFill: 'rgba(11, 111, 164, 0.16)',
  cluster: '#26343d',
  markerRing: '#ffffff',
  selectedMarkerRing: '#3fb9f2',
};

export const SIZES = {
  screenPadding: 16,
  radius: 10,
  touchTarget: 48,
  recordingControl: 56,
};

/** The first shadow outlines a control on a dark map. */
export const FLOATING_SHADOW =
  '0 0 0 1px rgba(255, 255, 255, 0.14), 0 1px 5px rgba(0, 0, 0, 0.3)';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
});

export const useTheme = (): Theme =>
  useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

/** Builds one stylesheet per theme, and returns a hook that selects the current one. */
export const createThemedStyles = <
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  buildStyles: (theme: Theme) => Styles,
): (() => Styles) => {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  const useStyles = (): Styles =>
    useTheme() === DARK_THEME ? darkStyles : lightStyles;
  return useStyles;
};
