import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { RowsSkeleton } from '../RowsSkeleton';
import { Skeleton } from '../Skeleton';

/** The loading placeholder of a full-bleed screen. */
export function MediaSkeleton() {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { height, paddingBottom: insets.bottom + spacing.xxl }]}>
      <RowsSkeleton rowCount={1} />
      <Skeleton width="80%" height={14} />
      <Skeleton width="50%" height={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
  },
});
