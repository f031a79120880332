/** A title or a body, in UTF-16 units. */
export const MAX_TEXT_LENGTH = 200_000;
export const MAX_ATTACHMENTS = 200;
export const MAX_HOME_LINE = 60;
export const MAX_CABINET_NAME = 20;
export const FREE_CABINETS = 4;
/** How many ideas Home lists, and launch reads before the rest. */
export const RECENT_IDEAS = 30;
