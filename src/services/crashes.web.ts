// The preview shows the crash screen and reports nothing.
import type { Crashes } from '../types/crashes';

export const crashes: Crashes = {
  report: async () => {},
  listen(listener) {
    // The browser also raises this event for its own notices, which carry no error.
    const heard = ({ error }: ErrorEvent): void => error && listener(error);
    window.addEventListener('error', heard);
    return () => window.removeEventListener('error', heard);
  },
};
