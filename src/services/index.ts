// The device's real services. In a browser, each resolves to its .web twin where it has one.
import type { Services } from '../types/services';
import { systemClock } from '../utils/clock';
import { archiver } from './archiver';
import { billing } from './billing';
import { crashes } from './crashes';
import { databases } from './databases';
import { dialogs } from './dialogs';
import { files } from './files';
import { lifecycle } from './lifecycle';
import { media } from './media';
import { permissions } from './permissions';
import { rendering } from './rendering';
import { sharing } from './sharing';
import { speech } from './speech';
import { sync } from './sync';
import { widgets } from './widgets';

export const deviceServices: Services = {
  archiver,
  billing,
  clock: systemClock,
  crashes,
  databases,
  dialogs,
  files,
  lifecycle,
  media,
  permissions,
  rendering,
  sharing,
  speech,
  sync,
  widgets,
};
