const en = {};

const zh: typeof en = {};

export const crash = { en, zh };
