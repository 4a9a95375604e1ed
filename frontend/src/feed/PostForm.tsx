import type { Me } from '@academy/contract/people';
import { newPost, POST_TYPES, type NewPost, type Post } from '@academy/contract/posts';
import { useState, type ReactElement } from 'react';
import { refreshTopics } from '@/api/cache';
import { api } from '@/api/client';
import { changedFields } from '@/components/forms/changedFields';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { EditorPage } from '@/components/forms/EditorPage';
import { TextField } from '@/components/forms/TextField';
import { ToggleField } from '@/components/forms/Toggle';
import { useEditor } from '@/components/forms/useEditor';
import { useMe } from '@/session/useMe';
import { AudienceField } from './AudienceField';
import { ImageField } from './ImageField';
import { useFeedText } from './text';

function startingValues(me: Me, post?: Post): NewPost {
  if (post) {
    const { type, title, body, imageFileId, audience, pinned } = post;
    return { type, title, body, imageFileId, audience, pinned };
  }
  const audience = { all: me.role === 'admin', squadIds: me.coachedSquadIds.length === 1 ? me.coachedSquadIds : [] };
  return { type: 'announcement', title: '', body: '', imageFileId: null, audience, pinned: false };
}

export function PostForm({ post }: { post?: Post }): ReactElement {
  const t = useFeedText();
  const me = useMe();
  const [initial] = useState(() => startingValues(me, post));
  const [uploading, setUploading] = useState(false);
  const editor = useEditor({
    schema: newPost,
    initial,
    async save(values) {
      await (post ? api.patch(`/posts/${post.id}`, changedFields(initial, values)) : api.post('/posts', values));
      void refreshTopics('feed');
    },
  });
  const { control } = editor;
  const types = POST_TYPES.map((value) => ({ value, label: t(value) }));

  return (
    <EditorPage
      editor={{ ...editor, busy: editor.busy || uploading }}
      title={t(post ? 'editPost' : 'newPost')}
      saveLabel={post ? undefined : t('publish')}
    >
      <ChoiceField control={control} name="type" label={t('type')} choices={types} />
      <TextField control={control} name="title" label={t('title')} />
      <TextField control={control} name="body" label={t('body')} multiline />
      <AudienceField control={control} />
      <ImageField control={control} stored={post?.image ?? null} uploading={uploading} onUploading={setUploading} />
      {me.role === 'admin' && <ToggleField control={control} name="pinned" label={t('pin')} hint={t('pinHint')} />}
    </EditorPage>
  );
}
