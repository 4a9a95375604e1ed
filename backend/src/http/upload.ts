import type { IncomingMessage } from 'node:http';
import type { FastifyRequest } from 'fastify';
import { invalid, Refusal } from '../platform/refusals';
import { assertPlain } from './validate';

/** What a form may hold besides its file. */
const FIELD_BYTES = 512 * 1024;

interface Upload {
  bytes: Buffer;
  /** The form's other fields. */
  fields: Record<string, string>;
}

async function readParts(request: FastifyRequest, maxBytes: number, tooLarge: Refusal): Promise<Upload> {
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

/** The parser waits for the end of the form, even from a sender who has gone or never stops, and would keep its turn. */
function neverEnding(raw: IncomingMessage, maxBytes: number, tooLarge: Refusal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const cutShort = (): void => reject(invalid('file', 'The upload was cut short.'));
    if (raw.destroyed) cutShort();
    let received = 0;
    raw.on('error', cutShort).on('data', (chunk: Buffer) => {
      received += chunk.length;
      if (received <= maxBytes) return;
      raw.unpipe().resume();
      reject(tooLarge);
    });
  });
}

/** Reads a multipart form with one file, named `file`. */
export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  const message = `The file is larger than ${maxBytes / 1024 / 1024} MB.`;
  const tooLarge = new Refusal(413, 'too_large', message, { file: message });
  const maxFormBytes = maxBytes + FIELD_BYTES;
  if (Number(request.headers['content-length']) > maxFormBytes) throw tooLarge;
  return Promise.race([readParts(request, maxBytes, tooLarge), neverEnding(request.raw, maxFormBytes, tooLarge)]);
}
