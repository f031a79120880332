const en = {};

const zh: typeof en = {};

export const dictation = { en, zh };
