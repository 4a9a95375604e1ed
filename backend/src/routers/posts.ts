import { pageQuery } from '@academy/contract/http';
import { newPost, postChange } from '@academy/contract/posts';
import { changePost, deletePost, publishPost } from '../feed/posting';
import { listPosts, readPost } from '../feed/reading';
import { route } from '../http/route';

export const postRoutes = [
  route(
    'GET /posts',
    { summary: 'List your feed, pinned posts first', admits: 'members', query: pageQuery },
    ({ ctx, viewer, query }) => listPosts(ctx, viewer, query),
  ),
  route(
    'POST /posts',
    { summary: 'Publish a post', admits: 'staff', body: newPost, status: 201 },
    ({ ctx, viewer, body }) => publishPost(ctx, viewer, body),
  ),
  route('GET /posts/:id', { summary: 'Read a post', admits: 'members' }, ({ ctx, viewer, params }) =>
    readPost(ctx, viewer, params.id),
  ),
  route(
    'PATCH /posts/:id',
    { summary: 'Edit, pin or unpin a post', admits: 'members', body: postChange },
    ({ ctx, viewer, params, body }) => changePost(ctx, viewer, params.id, body),
  ),
  route('DELETE /posts/:id', { summary: 'Delete a post and its image', admits: 'members' }, ({ ctx, viewer, params }) =>
    deletePost(ctx, viewer, params.id),
  ),
];
