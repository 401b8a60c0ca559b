export const mapTexts = {
  map: {
    label: 'Map',
    style: 'Map style',
    styles: {
      standard: 'Standard',
      satellite: 'Satellite',
      hybrid: 'Hybrid',
      terrain: 'Terrain',
    },
    follow: 'Follow',
    compass: 'Compass',
    offline: 'Map imagery unavailable offline',
    unavailable: 'Map imagery unavailable',
    readError:
      'Some covered ground couldn’t be loaded. Go back and open this again.',
    scale: 'Scale: {{length}}',
    position: 'Your position',
    pin: 'Land centre',
    expandSheet: 'Show passes and layers',
    collapseSheet: 'Hide passes and layers',
    legend: 'On the map',
    thisEvent: 'This event',
    otherEvents: 'Other events on this land',
  },
} as const;
