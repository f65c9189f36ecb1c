/** A user's text without what some file system forbids in a name, or would take for a folder. */
export const fileSafe = (text: string, replacement: string) => text.replace(/[\p{C}/\\:*?"<>|]+/gu, replacement);
