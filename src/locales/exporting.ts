const en = {};

const zh: typeof en = {};

export const exporting = { en, zh };
