import { object, type InferType } from 'yup';
import { flag, oneOf, recordId, recordIds, requiredText, type Instant } from './fields';
import type { Role } from './people';

export const POST_TYPES = ['announcement', 'news', 'achievement', 'update'] as const;
export type PostType = (typeof POST_TYPES)[number];

const MAX_POST_TITLE = 120;
const MAX_POST_BODY = 4000;
export const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
/** The longer side of a stored image, in pixels. */
export const MAX_IMAGE_SIDE = 1600;

export interface Audience {
  all: boolean;
  /** Empty when `all` is set. */
  squadIds: string[];
}

const audience = object({
  all: flag('Whole club').default(false),
  squadIds: recordIds('Squads')
    .default(() => [])
    .when('all', { is: true, otherwise: (ids) => ids.min(1, 'Audience: choose at least one squad.') }),
})
  .label('Audience')
  .default(undefined);

const postFields = {
  type: oneOf('Type', POST_TYPES),
  title: requiredText('Title', MAX_POST_TITLE),
  body: requiredText('Body', MAX_POST_BODY),
  imageFileId: recordId('Image').nullable().optional(),
  audience: audience.required(),
  pinned: flag('Pinned').optional(),
};

export const newPost = object(postFields);
export type NewPost = InferType<typeof newPost>;

export const postChange = object({
  ...postFields,
  type: postFields.type.optional(),
  title: postFields.title.optional().min(1, 'Title is required.'),
  body: postFields.body.optional().min(1, 'Body is required.'),
  audience: audience.optional(),
});
export type PostChange = InferType<typeof postChange>;

export const imageDecision = object({ action: oneOf('Action', ['approve', 'reject'] as const) });
export type ImageDecision = InferType<typeof imageDecision>;

export interface PostImage {
  id: string;
  width: number;
  height: number;
  status: 'pending' | 'approved';
}

export interface Post {
  id: string;
  type: PostType;
  title: string;
  body: string;
  /** Null too while the image is hidden from the caller. */
  imageFileId: string | null;
  image: PostImage | null;
  audience: Audience;
  pinned: boolean;
  /** Null once the author's account is gone. */
  authorId: string | null;
  authorName: string | null;
  /** The role they held when they posted. */
  authorRole: Role;
  createdAt: Instant;
  editedAt: Instant | null;
  canEdit: boolean;
  canDelete: boolean;
}
