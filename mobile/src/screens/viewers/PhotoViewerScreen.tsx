import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraLayout } from '../../components/capture/CameraLayout';
import { AppText, IconButton } from '../../components/common';
import type { LabelledPhoto, RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen({ route }: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { photos, initialIndex } = route.params;
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<LabelledPhoto>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [height, setHeight] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  // As a key, it remounts the photos at their initial scale.
  const [resetCount, setResetCount] = useState(0);

  function showAdjacentPhoto(offset: 1 | -1): void {
    const index = (currentIndex + offset + photos.length) % photos.length;
    listRef.current?.scrollToIndex({ index, animated: false });
    setCurrentIndex(index);
    if (isZoomed) {
      setResetCount(resetCount + 1);
    }
  }

  return (
    <CameraLayout
      title={photos[currentIndex]?.label ?? ''}
      preview={
        <FlatList
          ref={listRef}
          data={photos}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
          onLayout={event => setHeight(event.nativeEvent.layout.height)}
          onScroll={event => setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
          renderItem={({ item }) => (
            <ZoomablePhoto
              key={resetCount}
              photo={item}
              frame={{ width, height }}
              onZoomChange={setIsZoomed}
            />
          )}
        />
      }
    >
      {photos.length > 1 && (
        <View style={[styles.controls, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            color="onFill"
            onPress={() => showAdjacentPhoto(-1)}
          />
          <AppText
            variant="bodyStrong"
            color="onFill"
            accessibilityLiveRegion="polite"
          >{`${currentIndex + 1} of ${photos.length}`}</AppText>
          <IconButton
            icon="chevron-right"
            label="Next photo"
            color="onFill"
            onPress={() => showAdjacentPhoto(1)}
          />
        </View>
      )}
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingTop: spacing.sm,
  },
});
