const en = {};

const zh: typeof en = {};

export const search = { en, zh };
