import type { MediaServices } from '../types/media';

export const media: MediaServices = {};
