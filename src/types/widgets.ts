export interface Widgets {}
