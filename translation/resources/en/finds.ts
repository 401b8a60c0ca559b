export const findsTexts = {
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
} as const;
