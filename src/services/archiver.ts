import type { Archiver } from '../types/archiver';

export const archiver: Archiver = {};
