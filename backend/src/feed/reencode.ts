import { MAX_IMAGE_SIDE } from '@academy/contract/posts';
import pLimit from 'p-limit';
import { invalid } from '../platform/refusals';

interface CleanImage {
  bytes: Buffer;
  width: number;
  height: number;
}

const MAX_MEGAPIXELS = 64;
const JPEG_QUALITY = 82;
const SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')];

// A small file can unpack to hundreds of megabytes, and the decoder shares its threads with password hashing.
const inTurn = pLimit(2);

/** Makes an upright JPEG of the pixels alone, so that no place, time or camera is stored. */
export async function reencode(upload: Buffer): Promise<CleanImage> {
  // Checked here, so that the decoders of other formats never see an upload.
  if (!SIGNATURES.some((signature) => upload.subarray(0, signature.length).equals(signature))) {
    throw invalid('file', 'The image must be a JPEG or PNG file.');
  }
  // Loaded at the first upload, since it is the largest library that the server has.
  const { default: sharp } = await import('sharp');
  try {
    const { data, info } = await inTurn(() =>
      sharp(upload, { limitInputPixels: MAX_MEGAPIXELS * 1e6, failOn: 'error' })
        .rotate()
        .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: JPEG_QUALITY })
        .toBuffer({ resolveWithObject: true }),
    );
    return { bytes: data, width: info.width, height: info.height };
  } catch (error) {
    throw String(error).includes('pixel limit')
      ? invalid('file', `The image is larger than ${MAX_MEGAPIXELS} megapixels.`)
      : invalid('file', 'The image is damaged and could not be read.');
  }
}
