import { openSettings, openURL } from 'expo-linking';
import type { Services } from '../services/types';

export const links: Services['links'] = {
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
};
