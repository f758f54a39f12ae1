const KEY_PREFIX = 'secureStore.';

export const secureStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
