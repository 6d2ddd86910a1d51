import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SettingsStore } from '../services/types';

export const settingsStore: SettingsStore = {
  async readAllValues() {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return Object.fromEntries(
      entries.filter((entry): entry is [string, string] => entry[1] !== null),
    );
  },
  writeValue: (key, value) => AsyncStorage.setItem(key, value),
};
