import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

/** A tab's header has a large title; any other has a back button and a centered title. */
export function ScreenHeader({ title, isTab, right }) {
  return (
    <View style={styles.header}>
      {!isTab && <BackButton />}
      <AppText
        variant={isTab ? 'title' : 'barTitle'}
        align={isTab ? 'left' : 'center'}
        role="heading"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.right}>{right}</View>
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
  title: { flex: 1 },
  right: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
