import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickImage } from '@/device/imagePicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function libraryOffers(asset) {
  const resize = jest.fn();
  const saveAsync = async ({ format }) => ({ uri: `file:///converted.${format}` });
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ assets: asset && [asset] });
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) });
  return resize;
}

test('a camera’s HEIC is shrunk and sent as a JPEG', async () => {
  const resize = libraryOffers({ uri: 'file:///IMG.HEIC', mimeType: 'image/heic', width: 3024, height: 4032 });
  expect((await pickImage())?.file).toMatchObject({ uri: 'file:///converted.jpeg', type: 'image/jpeg' });
  expect(resize).toHaveBeenCalledWith({ height: 1600 });
});

test('a small PNG stays a PNG of its size', async () => {
  const resize = libraryOffers({ uri: 'file:///badge.png', mimeType: 'image/png', width: 300, height: 300 });
  expect((await pickImage())?.file).toMatchObject({ type: 'image/png' });
  expect(resize).not.toHaveBeenCalled();
});

test('backing out picks nothing', async () => {
  libraryOffers(null);
  expect(await pickImage()).toBeNull();
});
