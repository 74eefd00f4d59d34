export const CURSOR_BATCH_SIZE = 500;
export const LIST_SEPARATOR = '; ';
