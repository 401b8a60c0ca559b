export const commonTexts = {
  common: {
    back: 'Back',
    cancel: 'Cancel',
    clearSearch: 'Clear search',
    close: 'Close',
    delete: 'Delete',
    dismiss: 'Dismiss',
    edit: 'Edit',
    loading: 'Loading',
    move: 'Move',
    movedTo: 'Moved to “{{name}}”',
    openSettings: 'Open settings',
    pendingValue: '…',
    percentDone: '{{percent, number}}% done',
    retry: 'Retry',
    save: 'Save',
    showMore: 'Show more',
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
    save: 'Couldn’t save. {{advice}}',
    unchanged: 'Nothing has been changed. {{advice}}',
    storageFull:
      'Your phone’s storage is full. Free some space, then try again.',
    tryAgain: 'Try again. If it keeps happening, restart Swathmap.',
    deleteTitle: 'Couldn’t delete',
    renderTitle: 'Something went wrong',
    renderMessage:
      'Your lands, events and finds are safe. If you were recording, the recording continues.',
  },
  startup: {
    title: 'Swathmap couldn’t start',
    'open-failed':
      'Your saved data couldn’t be opened. Nothing has been changed.',
    'migration-failed':
      'Your saved data couldn’t be prepared for this version, and has been left as it was.',
    'newer-schema':
      'Your data was saved by a newer version of Swathmap, and has been left as it was. Update the app to open it.',
    'recovery-failed':
      'Your last recording couldn’t be restored yet. Nothing is lost.',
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
    deleteRecordingEvent:
      'This event is recording now. Deleting ends the recording.',
    deleteRecordingLand:
      '“{{name}}” is recording now. Deleting ends the recording.',
  },
} as const;
