import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { Section } from '../Section';

// Leaves the start of the next item visible.
const ITEM_WIDTH_RATIO = 0.8;
const ITEM_GAP = spacing.sm;

/** A titled horizontal list that extends into its parent's gutter. It renders nothing when empty. */
export function SnapCarousel({ title, items, renderItem }) {
  const { width } = useWindowDimensions();
  if (items.length === 0) return null;

  const itemWidth =
    items.length === 1 ? width - 2 * spacing.gutter : Math.round(width * ITEM_WIDTH_RATIO);
  return (
    <Section title={title}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={itemWidth + ITEM_GAP}
        decelerationRate="fast"
        style={styles.scroller}
        contentContainerStyle={styles.row}
      >
        {items.map((item, index) => (
          <View key={index} style={{ width: itemWidth }}>
            {renderItem(item)}
          </View>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.gutter },
  row: { gap: ITEM_GAP, paddingHorizontal: spacing.gutter },
});
