// A browser has no Home Screen to draw on.
import type { Widgets } from '../types/widgets';

export const widgets: Widgets = { publish: async () => {} };
