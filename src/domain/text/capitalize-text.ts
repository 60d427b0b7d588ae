/** Upper-cases the first letter by Turkish rules: `incir` becomes `İncir`. */
export function capitalizeText(text: string): string {
  return text.charAt(0).replace('i', 'İ').toUpperCase() + text.slice(1);
}
