export function showBlob(blob: Blob, show: (uri: string) => void): () => void {
  const uri = URL.createObjectURL(blob);
  show(uri);
  return () => URL.revokeObjectURL(uri);
}
