import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

/** A tab's header has a large title; any other has a back button and a centered title. */
export function ScreenHeader({ title, isTab, right }) {
  const [rightWidth, setRightWidth] = useState(sizes.touchTarget);

  return (
    <View style={styles.header}>
      {!isTab && (
        <View style={[styles.left, { width: rightWidth }]}>
          <BackButton />
        </View>
      )}
      <AppText
        variant={isTab ? 'title' : 'barTitle'}
        align={isTab ? 'left' : 'center'}
        role="heading"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View
        onLayout={({ nativeEvent }) => setRightWidth(nativeEvent.layout.width)}
        style={styles.right}
      >
        {right}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  // As wide as the right side, which centers the title, unless a long title needs the room.
  left: { minWidth: sizes.touchTarget, flexShrink: 100 },
  title: { flexGrow: 1, flexShrink: 1 },
  right: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
