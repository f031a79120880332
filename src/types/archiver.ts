export interface Archiver {}
