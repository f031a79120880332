/** Ionicons names. A cabinet stores the name. */
export const CABINET_ICONS = [
  'folder',
  'bulb',
  'book',
  'briefcase',
  'airplane',
  'home',
  'heart',
  'leaf',
  'restaurant',
  'cafe',
  'musical-notes',
  'camera',
  'color-palette',
  'school',
  'people',
  'bicycle',
  'moon',
  'rocket',
] as const;

export type CabinetIcon = (typeof CABINET_ICONS)[number];

/** A newer version of the app may have synced an icon that this one lacks. */
export const knownIcon = (icon: string): CabinetIcon =>
  CABINET_ICONS.find(one => one === icon) ?? CABINET_ICONS[0];
