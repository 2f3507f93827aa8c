// No library has a code for it. These are the texts of ENOSPC and of Cocoa's error 640.
const DISK_FULL_PATTERN = /ENOSPC|No space left|out of space|enough space|Code=640/i;

export function isDiskFullError(error: unknown): boolean {
  return error instanceof Error && DISK_FULL_PATTERN.test(error.message);
}
