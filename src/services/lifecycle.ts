// The app coming to the front and leaving it.
import { AppState } from 'react-native';
import type { Lifecycle } from '../types/device';

export const lifecycle: Lifecycle = {
  listen(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(
        state === 'active' || state === 'background' ? state : 'inactive',
      ),
    );
    return () => subscription.remove();
  },
};
