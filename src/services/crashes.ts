import type { Crashes } from '../types/crashes';

export const crashes: Crashes = {};
