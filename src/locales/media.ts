const en = {};

const zh: typeof en = {};

export const media = { en, zh };
