// Everything the app needs from the device. The entry file chooses each one.
import type { Clock } from '../utils/clock';
import type { Archiver } from './archiver';
import type { Billing } from './billing';
import type { Crashes } from './crashes';
import type { Dialogs, Lifecycle, Permissions, Sharing } from './device';
import type { MediaServices } from './media';
import type { Rendering } from './rendering';
import type { Speech } from './speech';
import type { Databases, Files } from './storage';
import type { SyncServices } from './sync';
import type { Widgets } from './widgets';

export interface Services {
  archiver: Archiver;
  billing: Billing;
  clock: Clock;
  crashes: Crashes;
  databases: Databases;
  dialogs: Dialogs;
  files: Files;
  lifecycle: Lifecycle;
  media: MediaServices;
  permissions: Permissions;
  rendering: Rendering;
  sharing: Sharing;
  speech: Speech;
  sync: SyncServices;
  widgets: Widgets;
}
