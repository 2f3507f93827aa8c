import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '@/domain/photo';
import { useServices } from '@/services/services-context';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/ui/tokens';
import { getPhotoPath } from '@/workflows/photo-files';

const MAX_MESSAGE_WIDTH = 240;

interface PhotoImageProps {
  photo: Photo;
  /** `cover` is for thumbnails, and `contain` for a photo that is shown whole. */
  fit: 'cover' | 'contain';
}

/** Fills its parent, which carries the accessibility label. */
export function PhotoImage({ photo, fit }: PhotoImageProps): ReactElement {
  const { fileSystem } = useServices();
  const [failedFileName, setFailedFileName] = useState<string | null>(null);

  if (failedFileName === photo.fileName) {
    return (
      <View style={styles.missing}>
        <Icon source={ImageOff} color="textSecondary" />
        {fit === 'contain' && (
          <Text
            variant="secondary"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.message}
          >
            This photo can’t be shown. Its file is missing or damaged.
          </Text>
        )}
      </View>
    );
  }
  return (
    <Image
      accessibilityLabel=""
      source={{ uri: fileSystem.getImageUri(getPhotoPath(fileSystem, photo.fileName)) }}
      // The disk cache would keep a copy after the photo is deleted.
      cachePolicy="memory"
      contentFit={fit}
      style={styles.image}
      onError={() => setFailedFileName(photo.fileName)}
    />
  );
}

const styles = StyleSheet.create({
  image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  missing: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  message: { maxWidth: MAX_MESSAGE_WIDTH },
});
