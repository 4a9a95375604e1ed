import { MINUTE_MS } from '@academy/contract/time';

export async function saveFile(name: string, mimeType: string, content: Uint8Array | string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
