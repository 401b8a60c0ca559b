export const recordingTexts = {
  recording: {
    record: 'Record',
    pause: 'Pause',
    stop: 'Stop',
    finish: 'Finish event',
    bar: 'Recording · {{name}}',
    startHint: 'Record starts pass {{index}}',
    resumeHint: 'Record resumes pass {{index}}',
    startingHint: 'Starting the GPS…',
    finishTitle: 'Finish this event?',
    finishMessage:
      'You’ll see its summary, and you can reopen it later for another pass.',
    finishConfirm: 'Finish',
    conflictTitle: '“{{name}}” is recording',
    conflictOnLandTitle: '“{{name}}” is recording on {{land}}',
    conflictMessage:
      'Only one event can record at a time. Pause it and record here instead?',
    conflictConfirm: 'Pause it and record here',
    failedTitle: 'Recording didn’t start',
    failedMessage:
      'Swathmap couldn’t start the GPS. Check that location is on and allowed, then press Record again.',
    writeError: {
      'storage-full':
        'Can’t save: your phone’s storage is full. Free some space before you close Swathmap.',
      other: 'Can’t save right now. Keep Swathmap open while it tries again.',
    },
    openEvent: 'Open event',
    interruptionTitle: '“{{name}}” was paused',
    interruption: {
      'process-killed': 'Swathmap was closed while recording.',
      'tracking-ended': 'Your phone stopped the GPS.',
      'permission-lost': 'Location access was turned off or limited.',
      'services-disabled': 'Location was switched off.',
    },
    savedUpTo: 'Your walk is saved up to {{time}}.',
    nothingSaved: 'No part of that pass was saved.',
    missedTime: {
      'off-screen':
        '{{duration}} not recorded while Swathmap was off screen. Allow location all the time.',
      'no-fixes':
        '{{duration}} not recorded: no GPS. If you were outdoors, turn off power saving.',
      'weak-signal':
        '{{duration}} not recorded: weak signal. Give your phone a clear view of the sky.',
    },
    afterDriveHint:
      'Your walk appears, from its start, after 3 minutes on foot without Pause or Stop.',
    driveTitle: 'You drove away at {{time}}. End this pass there?',
    driveMessage:
      'The time since then won’t count. You can undo this with Trim.',
    driveAndWalkMessage:
      'The {{distance}} recorded after the drive would be left out too. Keep the whole pass if you drove on to search elsewhere. You can undo this with Trim.',
    driveConfirm: 'End pass there',
    driveDismiss: 'Keep whole pass',
    driveFailed: 'Couldn’t end the pass there',
  },
  disclosure: {
    foregroundTitle: 'Use your location',
    backgroundTitle: 'Record with the screen locked',
    message:
      'While you record, Swathmap uses location data to map the ground you cover, even when the app is closed or not in use. It stays on this phone.',
    foregroundHint: 'It also shows where you are and pins your finds.',
    backgroundHint: 'For this, choose “Allow all the time” next.',
    iosMessage:
      'With your location always allowed, Swathmap keeps mapping the ground you cover in your pocket or behind other apps, until you pause or stop.',
    continue: 'Continue',
    decline: 'Not now',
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
    'too-fast': 'Too fast to record',
    driving: 'In a vehicle',
    'after-drive': 'Waiting after a drive',
    unavailable: 'No GPS',
    denied:
      'Swathmap can’t use your location. In settings, turn location on and allow it for Swathmap.',
    approximate:
      'Swathmap only has your approximate location. Turn on precise location to use your position.',
    'services-disabled':
      'Location is switched off on this phone. Switch it on to use your position.',
    foregroundOnly:
      'Recording only while Swathmap is on screen. Allow location all the time.',
  },
} as const;
