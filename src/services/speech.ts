import type { Speech } from '../types/speech';

export const speech: Speech = {
  locales: async () => [],
  requestAccess: async () => false,
  start: () => ({ stop() {}, abandon() {} }),
};
