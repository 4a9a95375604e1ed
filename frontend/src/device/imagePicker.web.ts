import { MAX_IMAGE_SIDE } from '@academy/contract/posts';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedImage } from './imagePicker.types';

/** Rejects in a browser that cannot decode the file. */
async function toJpeg(file: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_IMAGE_SIDE / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}

export async function pickImage(): Promise<PickedImage | null> {
  const [asset] = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets ?? [];
  if (!asset?.file) return null;
  const file = /^image\/hei[cf]/.test(asset.file.type) ? await toJpeg(asset.file) : asset.file;
  return { uri: asset.uri, width: asset.width, height: asset.height, bytes: file.size, file };
}
