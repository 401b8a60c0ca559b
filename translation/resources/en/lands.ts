export const landsTexts = {
  lands: {
    title: 'Lands',
    emptyTitle: 'No lands yet',
    emptyMessage:
      'A land is a field, beach or park that you search. Create one to start mapping the ground you cover.',
    create: 'Create land',
    add: 'Add land',
    menu: 'Land options',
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
} as const;
