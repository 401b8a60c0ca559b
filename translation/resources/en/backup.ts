export const backupTexts = {
  backup: {
    title: 'Backup',
    hint: 'One file with all your lands, tracks, finds and photos. Keep it somewhere other than this phone.',
    lastBackup: 'Last backup: {{time}}',
    noBackup: 'No backup yet',
    backUp: 'Back up',
    progress: 'Backing up…',
    canceling: 'Cancelling…',
    savedTitle: 'Backup saved',
    failedTitle: 'Couldn’t back up',
    failed: 'No backup was saved. {{advice}}',
    contents: 'It holds {{list}}.',
    onlySettings: 'It holds only settings.',
    privacy: 'Anyone with the file can see your exact find spots.',
    unreadPhotos_one: '1 photo is no longer on this phone, and was left out.',
    unreadPhotos_other:
      '{{count, number}} photos are no longer on this phone, and were left out.',
    lands_one: '{{count, number}} land',
    lands_other: '{{count, number}} lands',
    boundaries_one: '{{count, number}} boundary',
    boundaries_other: '{{count, number}} boundaries',
    list: '{{first}} and {{last}}',
    megabytes: '{{size, number}} MB',
    gigabytes: '{{size, number}} GB',
    reminderTitle: 'Time for a backup',
    reminderFirst: 'Your outings and finds are only on this phone.',
    reminderSince: 'Your changes since {{date}} are only on this phone.',
    backUpNow: 'Back up now',
    dismissFailedTitle: 'Couldn’t dismiss the reminder',
  },
  restore: {
    restore: 'Restore',
    fromBackup: 'Restore a backup',
    checking: 'Checking the backup…',
    progress: 'Restoring…',
    confirmTitle: 'Restore this backup?',
    createdAt: 'Made on {{time}}.',
    mergeRule:
      'Whatever this phone lacks will be added, including anything you have deleted since. Nothing here will be changed or removed.',
    doneTitle: 'Backup restored',
    added: 'Added {{list}}.',
    settingsRestored: 'Your settings are restored.',
    redrawing: 'Covered ground can take a while to appear.',
    nothingAddedTitle: 'Nothing to add',
    nothingAdded: 'This phone already has everything in this backup.',
    divergedPasses_one:
      '1 pass was continued differently on this phone, and stays as it is here.',
    divergedPasses_other:
      '{{count, number}} passes were continued differently on this phone, and stay as they are here.',
    missingPhotos_one:
      '1 photo is damaged or missing from the file, and can’t be restored.',
    missingPhotos_other:
      '{{count, number}} photos are damaged or missing from the file, and can’t be restored.',
    excessPhotos_one:
      '1 photo was left out, because its find already has {{maxCount}}.',
    excessPhotos_other:
      '{{count, number}} photos were left out, because a find can have only {{maxCount}}.',
    duplicateNumbers_one:
      'Finds keep their numbers, so 1 find shares its number with another on this phone.',
    duplicateNumbers_other:
      'Finds keep their numbers, so {{count, number}} finds share theirs with others on this phone.',
    stoppedTitle: 'Restore not finished',
    stopped:
      'What has been added so far is safe. Restore the same file again to add the rest.',
    failedTitle: 'Couldn’t restore',
    unchanged: 'Nothing has been changed.',
    failures: {
      foreign:
        'This file isn’t a Swathmap backup. Choose a zip file that you saved with Back up.',
      truncated:
        'This file is incomplete. Copy or download it again, or choose another backup.',
      damaged:
        'This file is damaged. Copy or download it again, or choose another backup.',
      encrypted: 'This file has a password. Choose a copy without one.',
      newer:
        'This backup was made by a newer version of Swathmap. Update the app to restore it.',
      'unsafe-path':
        'This file isn’t safe to open, because it would write outside its own folder, to “{{name}}”.',
      'invalid-record':
        'This backup has an invalid record: {{field}}, on line {{lineNumber, number}} of {{fileName}}. Choose another backup.',
      'insufficient-space':
        'Your phone doesn’t have enough free storage. Free at least {{size}}, then try again.',
    },
  },
} as const;
