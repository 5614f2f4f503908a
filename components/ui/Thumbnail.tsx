import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMediaUri } from '@/hooks/media/useMediaUri';
import { palette, radius } from '@/styles/tokens';
import { Icon } from './Icon';

interface ThumbnailProps {
  mediaId: string | null;
  size: number;
  /** Shows the whole image instead of filling the square, as a logo needs. */
  whole?: boolean;
}

/** Decorative: the name beside it says what it shows. */
export function Thumbnail({ mediaId, size, whole }: ThumbnailProps): ReactElement {
  const uri = useMediaUri(mediaId);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {uri ? (
        <Image
          testID="thumbnail"
          accessibilityLabel=""
          source={{ uri }}
          recyclingKey={mediaId}
          cachePolicy="memory"
          contentFit={whole ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image" size={size / 2} color={palette.cardBorder} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: palette.muted,
  },
});
