const en = {};

const zh: typeof en = {};

export const sync = { en, zh };
