export interface Crashes {}
