import type { Rendering } from '../types/rendering';

export const rendering: Rendering = {};
