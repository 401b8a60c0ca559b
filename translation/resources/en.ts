/** `{{name}}` is the user's own text. It is the last placeholder of its string, so that i18next never rescans it. */
export const en = {
  appName: 'Swathmap',
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    dismiss: 'Dismiss',
    edit: 'Edit',
    loading: 'Loading',
    openSettings: 'Open settings',
    retry: 'Retry',
    save: 'Save',
  },
  counts: {
    events_zero: 'No events',
    events_one: '{{count, number}} event',
    events_other: '{{count, number}} events',
    finds_one: '{{count, number}} find',
    finds_other: '{{count, number}} finds',
    passes_one: '{{count, number}} pass',
    passes_other: '{{count, number}} passes',
    photos_one: '{{count, number}} photo',
    photos_other: '{{count, number}} photos',
  },
  units: {
    m: 'm',
    km: 'km',
    ft: 'ft',
    mi: 'mi',
    m2: 'm²',
    ha: 'ha',
    ft2: 'ft²',
    ac: 'acres',
  },
  duration: {
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h {{minutes}} min',
  },
  errors: {
    readTitle: 'This couldn’t be loaded',
    markers: 'The finds on this land couldn’t be loaded.',
    readMessage: 'Nothing has been changed. Try again.',
    save: 'Couldn’t save. Check that your phone has free storage, then try again.',
    deleteTitle: 'Couldn’t delete',
    deleteMessage:
      'Nothing was removed. Check that your phone has free storage, then try again.',
    renderTitle: 'Something went wrong',
    renderMessage:
      'Your lands, events and finds are safe. If you were recording, the recording continues.',
  },
  startup: {
    title: 'Swathmap couldn’t start',
    'open-failed':
      'Your saved data couldn’t be opened. Nothing has been changed.',
    'migration-failed':
      'Your saved data couldn’t be prepared for this version, and has been left as it was. Check that your phone has free storage.',
    'newer-schema':
      'Your data was saved by a newer version of Swathmap, and has been left as it was. Update the app to open it.',
    'recovery-failed':
      'Your last recording couldn’t be restored yet. Nothing is lost. Check that your phone has free storage.',
  },
  form: {
    name: 'Name',
    nameRequired: 'Enter a name.',
    maxLength:
      'Use {{maxLength, number}} characters or fewer. This has {{length, number}}.',
    invalid: 'Check this value.',
    swathRange:
      'Enter a width between {{min, number}} and {{max, number}} {{unit}}.',
    notNumeric:
      'Enter the width as a number in {{unit}}, such as {{example, number}}.',
    multipleSeparators: 'Use only one decimal point or comma.',
    swathHint: 'The width of ground that one sweep of your tool covers.',
    discardTitle: 'Discard your changes?',
    discardMessage: 'What you entered here hasn’t been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    deleteTitle: 'Delete “{{name}}”?',
  },
  lands: {
    title: 'Lands',
    emptyTitle: 'No lands yet',
    emptyMessage:
      'A land is a field, beach or park that you search. Create one to start mapping the ground you cover.',
    create: 'Create land',
    add: 'Add land',
    newTitle: 'New land',
    edit: 'Edit land',
    delete: 'Delete land',
    deleteMessage:
      'This also removes {{events}}, {{finds}} and {{photos}}. It can’t be undone.',
    deleteEmptyMessage: 'This land has no events. Deleting it can’t be undone.',
    notVisited: 'Not visited yet',
    visitedToday: 'Last visited today',
    visitedYesterday: 'Last visited yesterday',
    visitedOn: 'Last visited {{date}}',
    note: 'Note (optional)',
    center: 'Centre',
    centerHint:
      'Long-press the map to set the centre, or leave it for your first walk to set.',
    centerSet: '{{position}} · Long-press the map to move it.',
  },
  events: {
    new: 'New event',
    edit: 'Edit event',
    date: 'Date',
    swath: 'Swath width ({{unit}})',
    swathRebuildHint:
      'Changing the width redraws this event’s covered ground from the route you walked.',
    search: 'Search events',
    clearSearch: 'Clear search',
    sortOldestFirst: 'Sort oldest first',
    sortNewestFirst: 'Sort newest first',
    emptyTitle: 'No events yet',
    emptyMessage:
      'An event is one outing on this land. Tap New event to record your first.',
    noMatchTitle: 'No matching events',
    noMatchMessage: 'Nothing here matches “{{name}}”.',
    menu: 'More for {{name}}',
    summary: 'Summary',
    deleteMessage:
      'This also removes its covered ground, {{passes}}, {{finds}} and {{photos}}. It can’t be undone.',
    rebuilding: 'Redrawing covered ground · {{percent}}%',
    status: {
      planned: 'Planned',
      recording: 'Recording',
      paused: 'Paused',
      finished: 'Finished',
    },
  },
  figures: {
    time: 'Time',
    distance: 'Distance',
    covered: 'Covered',
    walked: 'Walked',
    duration: 'Duration',
    finds: 'Finds',
  },
  passes: {
    title: 'Passes',
    name: 'Pass {{index}}',
    empty: 'No passes yet. Press Record on the map to start one.',
    selectHint: 'Select a pass to see its route.',
    addedArea: '+{{area}} new',
  },
  recording: {
    record: 'Record',
    pause: 'Pause',
    stop: 'Stop',
    finish: 'Finish event',
    bar: 'Recording · {{name}}',
    startHint: 'Record starts pass {{index}}',
    resumeHint: 'Record resumes pass {{index}}',
    finishTitle: 'Finish this event?',
    finishMessage:
      'You’ll see its summary, and you can reopen it later for another pass.',
    finishConfirm: 'Finish',
    conflictTitle: '“{{name}}” is recording',
    conflictMessage:
      'Only one event can record at a time. Pause it and record here instead?',
    conflictConfirm: 'Pause it and record here',
    backgroundTitle: 'Record with the screen locked',
    backgroundMessage:
      'Allow location all the time so that Swathmap can keep recording your route in your pocket or behind other apps.',
    backgroundConfirm: 'Continue',
    backgroundCancel: 'Not now',
    failedTitle: 'Recording didn’t start',
    failedMessage:
      'Swathmap couldn’t start the GPS. Check that location is on and allowed, then press Record again.',
    writeError:
      'Can’t save right now. Free up some storage and keep Swathmap open: your walk will be saved as soon as there is room.',
    openEvent: 'Open event',
    interruptionTitle: '“{{name}}” was paused',
    interruption: {
      'process-killed':
        'Swathmap was closed while recording. Your walk is saved up to {{time}}.',
      'tracking-ended':
        'Your phone stopped the GPS. Your walk is saved up to {{time}}.',
      'permission-lost':
        'Precise location access was turned off. Your walk is saved up to {{time}}.',
      'services-disabled':
        'Location was switched off. Your walk is saved up to {{time}}.',
    },
  },
  tracking: {
    notificationTitle: 'Swathmap is recording',
    notificationText: 'Mapping the ground you cover. Tap to open.',
    channelName: 'Recording',
  },
  location: {
    accuracy: 'GPS ±{{accuracy}}',
    waiting: 'Waiting for GPS',
    useCurrentPosition: 'Use current position',
    weak: 'Signal too weak to record',
    unavailable: 'No GPS',
    denied:
      'Swathmap can’t use your location. In settings, turn location on and allow it for Swathmap.',
    approximate:
      'Swathmap only has your approximate location. Turn on precise location to use your position.',
    'services-disabled':
      'Location is switched off on this phone. Switch it on to use your position.',
    foregroundOnly:
      'Recording only while Swathmap is on screen. Allow location all the time to record with it locked.',
  },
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
  summary: {
    passUnit_one: 'pass',
    passUnit_other: 'passes',
    coveredArea: 'Covered area',
    timeSearching: 'Time searching',
    distanceWalked: 'Distance walked',
    swath: 'Swath width',
    noFinds: 'Nothing pinned yet. Use Add find on the map.',
    backToMap: 'Back to map',
    reopen: 'Reopen',
  },
  finds: {
    add: 'Add find',
    newTitle: 'New find',
    edit: 'Edit find',
    delete: 'Delete find',
    deleteMessage_zero: 'This removes its pin and notes. It can’t be undone.',
    deleteMessage_one:
      'This removes its pin, notes and 1 photo. It can’t be undone.',
    deleteMessage_other:
      'This removes its pin, notes and {{count}} photos. It can’t be undone.',
    type: 'Type',
    types: {
      coin: 'Coin',
      tool: 'Tool',
      jewelry: 'Jewelry',
      relic: 'Relic',
      trash: 'Trash',
      custom: 'Custom',
    },
    label: 'Label',
    labelHint: 'Name your custom find to save it.',
    notes: 'Notes (optional)',
    position: 'Pinned at {{position}}',
    waitingForPosition:
      'Waiting for a GPS position. You can also go back and long-press the map to place this find.',
    positionExpired:
      'There was no GPS position when you started this find. Pin it where you are now?',
    markerColor: 'Marker colour',
    markerIcon: 'Marker icon',
    colors: {
      gold: 'Gold',
      blue: 'Blue',
      pink: 'Pink',
      green: 'Green',
      grey: 'Grey',
      purple: 'Purple',
      red: 'Red',
      teal: 'Teal',
    },
    icons: {
      coins: 'Coins',
      hammer: 'Hammer',
      gem: 'Gem',
      amphora: 'Amphora',
      trash: 'Bin',
      star: 'Star',
    },
  },
  photos: {
    title: 'Photos ({{count}} of {{maxCount}})',
    camera: 'Camera',
    library: 'Photo library',
    photo: 'Photo {{number}} of {{count}}',
    remove: 'Remove photo {{number}}',
    previous: 'Previous photo',
    next: 'Next photo',
    viewer: 'Photos',
    'limit-reached':
      'A find can have up to {{maxCount}} photos. Remove one to add another.',
    'copy-failed':
      'Couldn’t add the photo. Check that your phone has free storage, then try again.',
    denied: {
      camera:
        'Camera access is off. Allow it in settings, or pick from your photo library.',
      library:
        'Photo library access is off. Allow it in settings, or use the camera.',
    },
    unavailable: {
      camera:
        'The camera isn’t available. You can pick from your photo library instead.',
      library:
        'The photo library isn’t available. You can use the camera instead.',
    },
  },
  settings: {
    title: 'Settings',
    units: 'Units',
    unitSystems: { metric: 'Metric', imperial: 'Imperial' },
    defaultSwath: 'Default swath width ({{unit}})',
    defaultMapStyle: 'Default map style',
    followDefault: 'Follow my position by default',
    locationPermission: 'Location permission settings',
    about: 'About',
    version: 'Swathmap {{version}}',
    storage:
      'Your lands, events, finds and photos exist only on this phone. They are not backed up to the cloud, and deleting the app deletes them.',
    privacy:
      'There is no account, and we collect nothing. Map imagery comes from Google Maps, which receives the area you view, device and user identifiers, and usage and diagnostic data.',
  },
} as const;
