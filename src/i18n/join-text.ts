type OptionalText = string | null | undefined | false;

/** Joins the parts of a caption: `1,7 L · 2 paket`. */
export function joinDetails(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts of a screen-reader label, with a pause between them. */
export function joinSpokenParts(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}
