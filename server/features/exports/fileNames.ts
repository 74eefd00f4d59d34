const MAX_SLUG_LENGTH = 60;

/** "St Anne’s / East" becomes "st-anne-s-east", which is safe in a file name on any system. */
export function toSlug(text: string): string {
  const words = text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['unnamed'];
  return [...words.join('-')].slice(0, MAX_SLUG_LENGTH).join('');
}

/** The start of `id` keeps records of the same name apart. */
export function toUniqueSlug(name: string, id: string): string {
  return `${toSlug(name)}-${id.slice(0, 8)}`;
}
