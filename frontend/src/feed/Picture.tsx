import type { PostImage } from '@academy/contract/posts';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isUnreachable } from '@/api/failures';
import { Button } from '@/components/Button';
import { corner, palette } from '@/components/theme';
import { showBlob } from '@/device/showBlob';
import { useImageBlob } from './queries';
import { useFeedText } from './text';

const MAX_HEIGHT = 340;
const SQUAREST = 1;
const WIDEST = 3;

interface PictureProps {
  size: Pick<PostImage, 'width' | 'height'>;
  label: string;
  uri?: string;
  /** Shown until there is a `uri`. */
  children?: ReactNode;
}

/** Takes its place before it loads, and is never cropped: an admin approves exactly what families will see. */
export function Picture({ size, label, uri, children }: PictureProps): ReactElement {
  const aspectRatio = Math.min(WIDEST, Math.max(SQUAREST, size.width / size.height));
  return (
    <View
      style={[styles.frame, { aspectRatio: children ? undefined : aspectRatio, maxWidth: MAX_HEIGHT * aspectRatio }]}
    >
      {uri ? (
        <Image
          testID="post-image"
          source={{ uri }}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        children
      )}
    </View>
  );
}

/** Downloads through the API client, which carries the bearer token and renews it. */
export function StoredPicture({ image, label }: { image: PostImage; label: string }): ReactElement {
  const t = useFeedText();
  const { data: blob, error, refetch } = useImageBlob(image.id);
  const [shown, setShown] = useState<{ blob: Blob; uri: string }>();
  useEffect(() => blob && showBlob(blob, (uri) => setShown({ blob, uri })), [blob]);
  return (
    <Picture size={image} label={label} uri={shown?.blob === blob ? shown?.uri : undefined}>
      {error && (
        <Button
          testID="retry-image"
          look="plain"
          icon={isUnreachable(error) ? 'wifi-off' : 'image'}
          label={t(isUnreachable(error) ? 'imageOffline' : 'imageFailed')}
          onPress={() => void refetch()}
        />
      )}
    </Picture>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.control,
    backgroundColor: palette.navyTint,
  },
});
