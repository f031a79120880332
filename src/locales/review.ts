const en = {};

const zh: typeof en = {};

export const review = { en, zh };
