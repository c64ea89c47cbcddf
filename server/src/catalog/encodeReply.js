import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { batchesOf } from '../batchesOf.js';
import { forEachInSlices } from '../inSlices.js';

const gzip = promisify(zlib.gzip);

// JSON.stringify(reply), a batch of records at a time: in one call, a large catalog would hold up
// every request.
export const toJsonBytes = async (reply) => {
  const pieces = [];
  const write = (text) => pieces.push(Buffer.from(text));
  for (const [key, value] of Object.entries(reply)) {
    write(`${pieces.length === 0 ? '{' : ','}"${key}":`);
    if (Array.isArray(value)) {
      write('[');
      await forEachInSlices(batchesOf(value).entries(), ([index, batch]) => {
        if (index > 0) write(',');
        write(JSON.stringify(batch).slice(1, -1));
      });
      write(']');
    } else {
      write(JSON.stringify(value));
    }
  }
  write('}');
  return Buffer.concat(pieces);
};

/** A reply's bytes in the forms that are sent: `{ plain, gzipped, etag }`. */
export const toSendable = async (plain) => {
  // zlib waits for the event loop after each chunk of output, so a busy server wants few chunks.
  const chunkSize = Math.max(zlib.constants.Z_DEFAULT_CHUNK, Math.ceil(plain.length / 16));
  const gzipped = await gzip(plain, { chunkSize });
  return { plain, gzipped, etag: `W/"${createHash('sha1').update(gzipped).digest('base64url')}"` };
};
