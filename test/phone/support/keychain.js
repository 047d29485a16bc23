export const keychain = new Map();

/** What lies beneath expo-secure-store, whose own checks of keys and values still run. */
export const nativeModule = {
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
};
