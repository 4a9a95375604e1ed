import type { Instant } from '@academy/contract/fields';
import type { Role } from '@academy/contract/people';
import type { PostImage, PostType } from '@academy/contract/posts';
import type { Bit } from './bit';

export interface FeedTables {
  images: PostImage & {
    uploaderId: string | null;
    createdAt: Instant;
    /** Always a JPEG that the server encoded. */
    bytes: Buffer;
  };
  posts: {
    id: string;
    type: PostType;
    title: string;
    body: string;
    imageFileId: string | null;
    /** Otherwise it is for the squads in `postSquads` only. */
    wholeClub: Bit;
    pinned: Bit;
    authorId: string | null;
    authorRole: Role;
    createdAt: Instant;
    editedAt: Instant | null;
  };
  postSquads: { postId: string; squadId: string };
}
