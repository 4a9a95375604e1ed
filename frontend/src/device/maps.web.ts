/** Browsers share no link for "the map app", so each platform gets the address that its own app claims. */
function mapLink(query: string): string {
  if (/Android/.test(navigator.userAgent)) return `geo:0,0?q=${query}`;
  if (/iPhone|iPad|Macintosh/.test(navigator.userAgent)) return `https://maps.apple.com/?q=${query}`;
  return `https://www.openstreetmap.org/search?query=${query}`;
}

export async function openInMaps(place: string): Promise<void> {
  window.open(mapLink(encodeURIComponent(place)), '_blank', 'noopener,noreferrer');
}
