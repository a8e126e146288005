/** Device storage that counts the characters it moves, and can be made to fail. */
export function memoryStore() {
  const values = new Map();
  const store = {
    values,
    traffic: 0,
    writesLeft: Infinity,
    async getItem(key) {
      store.traffic += key.length + (values.get(key)?.length ?? 0);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      write(key + value);
      values.set(key, value);
    },
    async removeItem(key) {
      write(key);
      values.delete(key);
    },
  };
  function write(text) {
    if (store.writesLeft-- <= 0) throw new Error('Storage failed');
    store.traffic += text.length;
  }
  return store;
}
