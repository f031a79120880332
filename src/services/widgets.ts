// Hands the recall widget its feed, through a file in the App Group.
import type { Widgets } from '../types/widgets';
import { appModule } from './appModule';

export const widgets: Widgets = {
  publish: async feed => appModule().publishRecall(JSON.stringify(feed)),
};
