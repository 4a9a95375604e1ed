/** Joins the parts that have something to say. */
export function dotted(...parts: unknown[]): string {
  return parts.filter(Boolean).join(' · ');
}
