import { MAX_IMAGE_BYTES, type NewPost, type PostImage } from '@academy/contract/posts';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { failureWords } from '@/api/failures';
import { Button } from '@/components/Button';
import { Labelled } from '@/components/forms/Labelled';
import { Column, Row } from '@/components/Stack';
import { pickImage } from '@/device/imagePicker';
import type { PickedImage } from '@/device/imagePicker.types';
import { useMe } from '@/session/useMe';
import { Picture, StoredPicture } from './Picture';
import { uploadImage } from './queries';
import { useFeedText } from './text';

interface ImageFieldProps {
  control: Control<NewPost>;
  /** The image that the post already has. */
  stored: PostImage | null;
  uploading: boolean;
  onUploading: (uploading: boolean) => void;
}

/** Uploads as soon as an image is picked, so a bad file is refused before the post is sent. */
export function ImageField({ control, stored, uploading, onUploading }: ImageFieldProps): ReactElement {
  const t = useFeedText();
  const hint = t(useMe().role === 'admin' ? 'imageHintAdmin' : 'imageHintCoach');
  const { field, fieldState } = useController({ control, name: 'imageFileId' });
  const [preview, setPreview] = useState<PickedImage>();
  const [problem, setProblem] = useState<string>();

  async function upload(picked: PickedImage): Promise<void> {
    if ((picked.bytes ?? 0) > MAX_IMAGE_BYTES) return setProblem(t('imageTooLarge'));
    onUploading(true);
    try {
      field.onChange((await uploadImage(picked.file)).id);
      setPreview(picked);
    } catch (error) {
      setProblem(failureWords(error));
    } finally {
      onUploading(false);
    }
  }

  async function choose(): Promise<void> {
    setProblem(undefined);
    const picked = await pickImage().catch(() => setProblem(t('imageUnreadable')));
    if (picked) await upload(picked);
  }

  return (
    <Labelled label={t('image')} hint={hint} error={problem ?? fieldState.error?.message}>
      <Column gap="sm">
        {!!field.value && preview && <Picture size={preview} uri={preview.uri} label={t('chosenImage')} />}
        {stored && field.value === stored.id && <StoredPicture image={stored} label={t('chosenImage')} />}
        <Row wrap>
          <Button
            testID="choose-image"
            look="secondary"
            icon="image"
            label={t(field.value ? 'replaceImage' : 'addImage')}
            busy={uploading}
            onPress={() => void choose()}
          />
          {!!field.value && (
            <Button
              testID="remove-image"
              look="plain"
              label={t('removeImage')}
              disabled={uploading}
              onPress={() => field.onChange(null)}
            />
          )}
        </Row>
      </Column>
    </Labelled>
  );
}
