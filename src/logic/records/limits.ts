/** Android writes a value of more than about 2 MB and then cannot read it back. */
export const STORAGE_LIMIT_BYTES = 1_800_000;
export const BACKUP_LIMIT_BYTES = 10_000_000;

export const utf8Bytes = (text: string) => new TextEncoder().encode(text).length;
