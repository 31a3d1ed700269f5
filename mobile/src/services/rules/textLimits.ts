/** The server rejects a capture whose text is longer than these. */
export const MAX_TITLE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 5000;
