const en = {};

const zh: typeof en = {};

export const home = { en, zh };
