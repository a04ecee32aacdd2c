/** A `LIKE` pattern that matches values containing `text` literally. */
export function createContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
