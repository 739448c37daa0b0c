/** A fault in an imported file. `location` names the file and, where known, the line. */
export class ImportError extends Error {
  constructor(location: string, reason: string) {
    super(`${location}: ${reason}\nNothing was imported.`);
  }
}

export function formatLocation(filePath: string, lineNumber: number): string {
  return `${filePath}, line ${lineNumber}`;
}
