export const settingsTexts = {
  settings: {
    title: 'Settings',
    units: 'Units',
    unitSystems: { metric: 'Metric', imperial: 'Imperial' },
    defaultSwath: 'Default swath width ({{unit}})',
    defaultMapStyle: 'Default map style',
    followDefault: 'Follow my position by default',
    keepScreenOn: 'Keep the screen on while recording',
    locationPermission: 'Location permission settings',
    about: 'About',
    version: 'Swathmap {{version}}',
    storage:
      'Your lands, events, finds and photos exist only on this phone. They are not backed up to the cloud, and deleting the app deletes them.',
    privacy:
      'There is no account, and we collect nothing. Map imagery comes from Google Maps, which receives the area you view, device and user identifiers, and usage and diagnostic data.',
  },
} as const;
