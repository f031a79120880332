// A browser grants the microphone through getUserMedia. Its file input needs no permission.
import i18next from 'i18next';
import type { Permissions } from '../types/device';
import { announce } from '../utils/announce';

export const permissions: Permissions = {
  async request(ability) {
    if (ability !== 'microphone') return true;
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      stream.getTracks().forEach(track => track.stop());
      return true;
    } catch {
      return false;
    }
  },
  openSettings: async () => announce(i18next.t('common.browserSettings')),
};
