import type { FastifyRequest } from 'fastify';
import { invalid, Refusal } from '../platform/refusals';
import { assertPlain } from './validate';

export interface Upload {
  bytes: Buffer;
  /** The form's other fields. */
  fields: Record<string, string>;
}

/** Reads a multipart form with one file, named `file`. */
export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  const message = `The file is larger than ${maxBytes / 1024 / 1024} MB.`;
  const tooLarge = new Refusal(413, 'too_large', message, { file: message });
  if (Number(request.headers['content-length']) > maxBytes + 512 * 1024) throw tooLarge;

  let bytes: Buffer | undefined;
  const fields: [string, string][] = [];
  try {
    for await (const part of request.parts({ limits: { fileSize: maxBytes, files: 1, fields: 10 } })) {
      if (part.type === 'field') fields.push([part.fieldname, String(part.value)]);
      else {
        bytes = await part.toBuffer();
        if (part.file.truncated) throw tooLarge;
      }
    }
  } catch (error) {
    if (error === tooLarge || (error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge;
    throw invalid('file', 'Send one file as multipart form data, in a field named "file".');
  }
  if (!bytes?.length) throw invalid('file', 'The file is missing or empty.');
  const upload = { bytes, fields: Object.fromEntries(fields) };
  assertPlain(upload.fields);
  return upload;
}
