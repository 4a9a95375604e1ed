/** A browser leaves no copy of a file that was picked or saved. */
export function deleteTemporaryFiles(): void {}
