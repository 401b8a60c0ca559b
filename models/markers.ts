import type { FindType, MarkerStyle } from '.';

export const MARKER_COLORS = {
  gold: '#a87400',
  blue: '#1f6fd6',
  pink: '#c2258a',
  green: '#1b8049',
  grey: '#5f6b73',
  purple: '#6a3fc8',
  red: '#c62828',
  teal: '#00838f',
};

export type MarkerColorName = keyof typeof MARKER_COLORS;

export const DEFAULT_MARKERS: Record<FindType, MarkerStyle> = {
  coin: { markerColor: MARKER_COLORS.gold, markerIcon: 'coins' },
  tool: { markerColor: MARKER_COLORS.blue, markerIcon: 'hammer' },
  jewelry: { markerColor: MARKER_COLORS.pink, markerIcon: 'gem' },
  relic: { markerColor: MARKER_COLORS.green, markerIcon: 'amphora' },
  trash: { markerColor: MARKER_COLORS.grey, markerIcon: 'trash' },
  custom: { markerColor: MARKER_COLORS.purple, markerIcon: 'star' },
};

/** The marker after a change to `nextType`. Color and icon each follow it unless the user chose them. */
export const getMarkerForType = (
  current: MarkerStyle & { type: FindType },
  nextType: FindType,
  chosenValues: Partial<MarkerStyle>,
): MarkerStyle => {
  const getValue = <Key extends keyof MarkerStyle>(
    key: Key,
  ): MarkerStyle[Key] =>
    key in chosenValues || current[key] !== DEFAULT_MARKERS[current.type][key]
      ? current[key]
      : DEFAULT_MARKERS[nextType][key];
  return {
    markerColor: getValue('markerColor'),
    markerIcon: getValue('markerIcon'),
  };
};
