/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
export function addByteOrderMark(text: string): string {
  return text.replace(/^\ufeff?/, '\ufeff');
}
