const en = {};

const zh: typeof en = {};

export const pro = { en, zh };
