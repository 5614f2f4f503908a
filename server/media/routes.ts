import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import { z } from 'zod';
import { WIRE_LIMITS, type MediaReply } from '@/models/wire';
import type { Backend } from '../backend';
import { ReplyError } from '../replyError';
import { readInput } from '../input';
import { uuid } from '../sync/recordSchema';
import { readImage, saveImage, type Image } from './images';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MULTIPART_FRAME_BYTES = 16 * 1024;
const withId = z.object({ id: uuid });

async function readFilePart(request: FastifyRequest): Promise<Buffer> {
  const unreadable = new ReplyError(
    400,
    'badRequest',
    'Send the image as multipart form data, in a part named "file".',
  );
  const tooLarge = new ReplyError(
    413,
    'tooLarge',
    `An image may be at most ${WIRE_LIMITS.imageBytes / 1024 / 1024} MB.`,
  );
  // The multipart reader would take in the whole body before it said so.
  if (Number(request.headers['content-length']) > WIRE_LIMITS.imageBytes + MULTIPART_FRAME_BYTES) throw tooLarge;
  try {
    const part = await request.file();
    if (part?.fieldname !== 'file') throw unreadable;
    return await part.toBuffer();
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError ? tooLarge : unreadable;
  }
}

async function imageOf(content: Buffer): Promise<Image> {
  const type = await fileTypeFromBuffer(content).catch(() => undefined);
  if (!type || !IMAGE_TYPES.includes(type.mime)) {
    throw new ReplyError(415, 'notAnImage', 'An image must be a JPEG, PNG or WebP file.');
  }
  return { mime_type: type.mime, content };
}

export async function addMediaRoutes(app: FastifyInstance, backend: Backend): Promise<void> {
  await app.register(multipart, { limits: { fileSize: WIRE_LIMITS.imageBytes, files: 1, fields: 0 } });

  app.post('/media', async (request): Promise<MediaReply> => {
    const { id } = readInput(withId, request.query);
    await saveImage(backend, request.ownerId, id, await imageOf(await readFilePart(request)));
    return { id, url: `/media/${id}` };
  });

  app.get('/media/:id', async (request, reply) => {
    const image = await readImage(backend.store, request.ownerId, readInput(withId, request.params).id);
    if (!image) throw new ReplyError(404, 'notFound', 'This image has not been uploaded.');
    return reply.type(image.mime_type).send(image.content);
  });
}
