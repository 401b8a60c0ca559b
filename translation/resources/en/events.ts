export const eventsTexts = {
  events: {
    new: 'New event',
    edit: 'Edit event',
    date: 'Date',
    swath: 'Swath width ({{unit}})',
    swathRebuildHint:
      'Changing the width redraws this event’s covered ground from the route you walked.',
    search: 'Search events',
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
    mergeFailed:
      'The covered ground couldn’t be updated, so the area is too low. Your route is saved, and Swathmap will try again.',
    status: {
      planned: 'Planned',
      recording: 'Recording',
      paused: 'Paused',
      finished: 'Finished',
    },
  },
  metrics: {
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
} as const;
