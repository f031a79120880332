import type { Widgets } from '../types/widgets';

export const widgets: Widgets = {};
