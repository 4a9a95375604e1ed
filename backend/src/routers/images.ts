import { pageQuery } from '@academy/contract/http';
import { imageDecision, MAX_IMAGE_BYTES } from '@academy/contract/posts';
import { decideImage, readImageBytes, storeUpload } from '../feed/images';
import { listPostsWithPendingImage } from '../feed/reading';
import { route } from '../http/route';
import { readUpload } from '../http/upload';

export const imageRoutes = [
  route(
    'POST /images',
    { summary: 'Upload an image for a post', admits: 'staff', status: 201, ownTransaction: true },
    async ({ ctx, viewer, request }) => storeUpload(ctx, viewer.id, (await readUpload(request, MAX_IMAGE_BYTES)).bytes),
  ),
  route(
    'GET /images/pending',
    { summary: 'List the posts whose image awaits approval', admits: 'admins', query: pageQuery },
    ({ ctx, viewer, query }) => listPostsWithPendingImage(ctx, viewer, query),
  ),
  route(
    'GET /images/:id',
    { summary: 'Download the image of a post', admits: 'members' },
    async ({ ctx, viewer, params, reply }) => {
      const bytes = await readImageBytes(ctx, viewer, params.id);
      reply.type('image/jpeg');
      return bytes;
    },
  ),
  route(
    'PATCH /images/:id',
    { summary: 'Approve or reject an image', admits: 'admins', body: imageDecision },
    ({ ctx, viewer, params, body }) => decideImage(ctx, viewer, params.id, body),
  ),
];
