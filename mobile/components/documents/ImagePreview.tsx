import { Image } from 'expo-image';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/common';
import { useIsWide } from '@/hooks';

const ZOOM_FACTOR = 2.5;
const A4_LANDSCAPE_RATIO = Math.SQRT2;

/** A document's picture, which zooms in so that small print can be read. */
export function ImagePreview({
  uri,
  label,
}: {
  uri: string;
  label: string;
}): ReactNode {
  const maxHeight = useIsWide() ? 440 : 320;
  const scrollRef = useRef<ScrollView>(null);
  const [frameWidth, setFrameWidth] = useState(0);
  const [aspectRatio, setAspectRatio] = useState(A4_LANDSCAPE_RATIO);
  const [isZoomed, setIsZoomed] = useState(false);
  const height =
    Math.min(frameWidth / aspectRatio, maxHeight) *
    (isZoomed ? ZOOM_FACTOR : 1);

  return (
    <View
      className="overflow-hidden rounded-xl bg-inset"
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={(contentWidth) =>
          scrollRef.current?.scrollTo({
            x: (contentWidth - frameWidth) / 2,
            animated: false,
          })
        }
        horizontal
        scrollEnabled={isZoomed}
        // Lets the arrow keys pan the zoomed image.
        tabIndex={isZoomed ? 0 : undefined}
        contentContainerClassName="grow justify-center"
      >
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          cachePolicy="none"
          contentFit="contain"
          style={{ width: height * aspectRatio, height }}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      </ScrollView>
      <View className="absolute right-2 top-2">
        <IconButton
          filled
          icon={isZoomed ? 'zoom-out' : 'zoom-in'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </View>
    </View>
  );
}
