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
      'Your lands, events, finds and photos are kept only on this phone. They aren’t in your phone’s cloud backup, and deleting the app deletes them. They leave it only in a backup, an export or a find that you choose to save or share.',
    privacy:
      'There is no account, and we collect nothing. Map imagery comes from Google Maps, which receives the area you view, device and user identifiers, and usage and diagnostic data.',
  },
} as const;
