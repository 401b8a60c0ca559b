export const exchangeTexts = {
  exchange: {
    export: 'Export',
    exportTitle_event: 'Export this event',
    exportTitle_land: 'Export this land',
    exportMessage:
      'The file holds your exact find spots. Share it only with people you trust.',
    exporting: 'Preparing the file',
    exportFailed: 'Couldn’t export',
    formats: {
      kml: 'Google Earth (KML)',
      csv: 'Spreadsheet (CSV)',
      gpx: 'GPS apps (GPX)',
      geojson: 'GIS (GeoJSON)',
    },
    formatContents: {
      kml: 'Coverage, tracks and finds',
      csv: 'Finds, with grid references',
      gpx: 'Tracks and finds',
      geojson: 'Coverage, tracks and finds',
    },
    labels: {
      footprint: 'Covered ground',
      boundary: 'Boundary',
      tracks: 'Tracks',
      finds: 'Finds',
      pass: 'pass',
      findNumber: 'Number',
      date: 'Date',
      time: 'Time',
      type: 'Type',
      label: 'Label',
      latitude: 'Latitude',
      longitude: 'Longitude',
      gridReference: 'Grid reference',
      accuracy: 'Accuracy (m)',
      notes: 'Notes',
      event: 'Event',
      land: 'Land',
    },

    share: 'Share',
    shareTitle: 'Share this find',
    withoutPosition: 'Without its position',
    withoutPositionDetail: 'Date, notes and photos',
    withPosition: 'With its exact position',
    withPositionDetail: 'Shows where you found it',
    foundOn: 'Found on {{date}}',
    sharing: 'Preparing the find',
    shareFailed: 'Couldn’t share',
    omittedPhotosTitle_one: '1 photo can’t be shared',
    omittedPhotosTitle_other: '{{count, number}} photos can’t be shared',
    omittedPhotosMessage:
      'A photo is left out if its file is missing, or if a position hidden in it can’t be removed.',
    shareRest: 'Share the rest',

    import: 'Import GPX',
    importMessage:
      'Bring in walks from a GPS device or another app. Each day becomes an event, each track a pass and each waypoint a find.',
    chooseFile: 'Choose file',
    chooseAnotherFile: 'Choose another file',
    reading: 'Reading the file',
    importAction: 'Import',
    importing: 'Importing',
    willAdd: 'This adds',
    additions: '{{events}}, {{passes}} and {{finds}}',
    additionsWithGrowth:
      '{{events}}, {{passes}}, {{finds}} and the rest of {{extendedPasses}} you already have',
    dateRange: '{{first}} to {{last}}',
    defaultDate: 'Tracks and waypoints without a time are dated {{date}}.',
    importedTitle: 'Import finished',
    added: 'Added {{additions}}.',
    nothingTitle: 'Nothing to import',
    nothingMessage: 'This file has no walked tracks and no waypoints.',
    duplicateTitle: 'Already imported',
    duplicateMessage: 'This file’s tracks and finds are already in “{{name}}”.',
    omitted: 'Left out',
    omittedList_one: 'Left out: {{list}}.',
    omittedList_other: 'Left out:\n• {{list}}',
    omissions: {
      routes_one: '1 route, which is a plan and not a walk',
      routes_other: '{{count, number}} routes, which are plans and not walks',
      duplicates_one: '1 track or waypoint that is already in Swathmap',
      duplicates_other:
        '{{count, number}} tracks and waypoints that are already in Swathmap',
      invalidWaypoints_one: '1 waypoint with an unreadable position',
      invalidWaypoints_other:
        '{{count, number}} waypoints with an unreadable position',
      truncatedNotes_one: 'The end of 1 very long note',
      truncatedNotes_other: 'The ends of {{count, number}} very long notes',
    },
    points_one: '1 point',
    points_other: '{{count, number}} points',
    omittedPoints: {
      tooClose: '{{points}} less than a step from the one before',
      tooFast: '{{points}} too fast for walking, or out of order',
      driving: '{{points}} recorded during a drive',
      isolated: '{{points}} with no next point to join within a minute',
      inaccurate: '{{points}} recorded with a weak signal',
      repeatedTimestamp: '{{points}} with a repeated time',
      invalid: '{{points}} with an unreadable position or time',
    },
    rejectedTitle: 'Couldn’t import this file',
    failures: {
      empty: 'The file is empty.',
      'not-gpx':
        'It isn’t a GPX file. Export it as GPX from the app that made it.',
      'not-utf-8':
        'Its text isn’t in the UTF-8 encoding. Save it as UTF-8, then choose it again.',
      malformed:
        'The file is damaged or incomplete. Export it again from the app that made it.\n\nLine {{line, number}}: {{cause}}.',
      'size-limit':
        'It is larger than {{limit, number}} MB. Split it into smaller files.',
      'point-limit':
        'It has more than {{limit, number}} track points. Split it into smaller files.',
      'waypoint-limit':
        'It has more than {{limit, number}} waypoints. Split it into smaller files.',
      'track-limit':
        'It has more than {{limit, number}} tracks. Split it into smaller files.',
      'depth-limit':
        'Its XML is nested more than {{limit, number}} levels deep.',
      'element-limit':
        'One of its entries is longer than {{limit, number}} characters.',
    },
  },
} as const;
