import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/playback/useLayoutSize';
import { clamp } from '../../utils/clamp';

/** Fills its parent with swipeable pages. Only the current page and its neighbors are rendered. */
export function HorizontalPager({
  pageCount,
  index,
  onIndexChange,
  renderPage,
  isScrollEnabled = true,
}) {
  const [size, handleLayout] = useLayoutSize();
  const scrollRef = useRef(null);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    const nearestIndex = Math.round(contentOffset.x / size.width);
    onIndexChange(clamp(nearestIndex, 0, pageCount - 1));
  }

  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {size && (
        <ScrollView
          ref={scrollRef}
          horizontal
          pagingEnabled
          scrollEnabled={isScrollEnabled}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={handleScroll}
          onContentSizeChange={() =>
            scrollRef.current.scrollTo({ x: index * size.width, animated: false })
          }
        >
          {Array.from({ length: pageCount }, (_, pageIndex) => (
            <View key={pageIndex} style={size}>
              {Math.abs(pageIndex - index) <= 1 && renderPage(pageIndex, size)}
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
