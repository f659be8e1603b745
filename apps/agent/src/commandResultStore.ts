import type { CommandResultStore } from '@nearhand/client';

import type { AgentStore } from './agentStore';

const MAX_STORED_RESULTS = 100;

export function createCommandResultStore(store: AgentStore): CommandResultStore {
  return {
    getResult: (id) => {
      const entry = store.get('commandResults', []).find(({ commandId }) => commandId === id);
      return Promise.resolve(entry?.result ?? null);
    },

    saveResult: (commandId, result) => {
      const entries = [...store.get('commandResults', []), { commandId, result }];
      store.set('commandResults', entries.slice(-MAX_STORED_RESULTS));
      return Promise.resolve();
    },
  };
}
