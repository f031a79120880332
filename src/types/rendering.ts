export interface Rendering {}
