import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { RowsSkeleton } from '../RowsSkeleton';
import { Skeleton } from '../Skeleton';

/** The loading placeholder of a full-bleed screen: an author and a caption, or one centered photo. */
export function MediaSkeleton({ isPhoto = false }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (isPhoto) {
    return (
      <View style={[styles.photo, { height }]}>
        <Skeleton height={width} />
      </View>
    );
  }
  return (
    <View style={[styles.captioned, { height, paddingBottom: insets.bottom + spacing.xxl }]}>
      <RowsSkeleton rowCount={1} />
      <Skeleton width="80%" height={14} />
      <Skeleton width="50%" height={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { justifyContent: 'center' },
  captioned: {
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
  },
});
