const en = {};

const zh: typeof en = {};

export const cabinets = { en, zh };
