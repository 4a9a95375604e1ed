import { MAX_IMAGE_SIDE } from '@academy/contract/posts';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedImage } from './imagePicker.types';

/** Null when the user backs out. Cameras make HEIC and files over 5 MB, so every pick is shrunk and converted. */
export async function pickImage(): Promise<PickedImage | null> {
  const [asset] = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets ?? [];
  if (!asset) return null;

  const edit = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_IMAGE_SIDE) {
    edit.resize(asset.width > asset.height ? { width: MAX_IMAGE_SIDE } : { height: MAX_IMAGE_SIDE });
  }
  // As a JPEG, a badge's transparent ground would turn black.
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri, width, height } = await (await edit.renderAsync()).saveAsync({ format, compress: 0.9 });
  // React Native's FormData takes a description of a file where the web's takes a Blob.
  const file = { uri, name: `image.${format}`, type: `image/${format}` } as unknown as Blob;
  return { uri, width, height, file };
}
