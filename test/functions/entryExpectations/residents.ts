const AUTHOR_ROLES = ['doctor', 'nurse', 'care'];

const buildReading = ({residentId}) => ({residentId, type: 'pulse', value1: 72});

const buildNote = ({residentId}) => ({residentId, noteKind: 'care', body: 'Slept well.'});

export const RESIDENT_ENTRY_EXPECTATIONS = [
  {kind: 'vital', allowedRoles: AUTHOR_ROLES, buildEntry: buildReading},
  {
    kind: 'news2',
    allowedRoles: AUTHOR_ROLES,
    buildEntry: ({residentId}) => ({
      residentId,
      readingIds: [],
      isOnOxygen: false,
      consciousness: 'alert',
    }),
  },
  {
    kind: 'vitalStrike',
    allowedRoles: AUTHOR_ROLES,
    buildEntry: async (home, role) => {
      const {clientId} = await home.submitEntry(home[role], {kind: 'vital', ...buildReading(home)});
      return {residentId: home.residentId, readingId: clientId, reason: 'Typing mistake'};
    },
  },
  {kind: 'note', allowedRoles: AUTHOR_ROLES, buildEntry: buildNote},
  {
    kind: 'note',
    allowedRoles: ['doctor'],
    buildEntry: home => ({...buildNote(home), noteKind: 'clinical'}),
  },
  {
    kind: 'noteEdit',
    allowedRoles: AUTHOR_ROLES,
    buildEntry: async (home, role) => {
      const {clientId} = await home.submitEntry(home[role], {kind: 'note', ...buildNote(home)});
      return {residentId: home.residentId, noteId: clientId, body: 'Slept badly.'};
    },
  },
];
