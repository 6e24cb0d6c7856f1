/** Accepts one path segment, so that a name from a backup or a change file cannot leave the store. */
export function isStoredFileName(fileName: string): boolean {
  return /^[\w-]{1,100}\.[a-z0-9]{1,5}$/.test(fileName);
}

export function assertStoredFileName(fileName: string): void {
  if (!isStoredFileName(fileName)) {
    throw new Error(`fileName must have the form <id>.<extension>, received ${fileName}`);
  }
}
