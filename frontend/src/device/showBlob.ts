/** Hands `show` an address for a downloaded image, without writing it to disk. Answers with the way to let it go. */
export function showBlob(blob: Blob, show: (uri: string) => void): () => void {
  const reader = new FileReader();
  reader.onload = () => show(String(reader.result));
  reader.readAsDataURL(blob);
  return () => void (reader.onload = null);
}
