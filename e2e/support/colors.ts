/** The form in which Chromium reports a colour such as #1F4FD8. */
export function convertToRgb(hexColor: string): string {
  return `rgb(${Buffer.from(hexColor.slice(1), 'hex').join(', ')})`;
}
