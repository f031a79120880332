import type { MediaServices } from '../types/media';
import { player, recorder } from './audio';
import { pickers } from './pickers';
import { viewer } from './viewer';

export const media: MediaServices = { pickers, player, recorder, viewer };
