/** An in-memory `KeyValueStorage`. `beforeWrite` can throw to simulate a failure or a kill. */
export class MemoryStorage {
  values = new Map();
  beforeWrite = (_key, _value) => {};

  async getItem(key) {
    return this.values.get(key) ?? null;
  }

  async setItem(key, value) {
    this.beforeWrite(key, value);
    this.values.set(key, value);
  }

  async multiRemove(keys) {
    for (const key of keys) {
      this.beforeWrite(key, null);
      this.values.delete(key);
    }
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }
}
