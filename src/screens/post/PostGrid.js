import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../components/PagedList';
import { Skeleton } from '../../components/Skeleton';
import { PostTile, TILE_ASPECT_RATIO, TILE_MARGIN } from './PostTile';

const COLUMN_COUNT = 3;
const SKELETON_TILE_COUNT = 12;

/** A `PagedList` of post thumbnails. A header brings its own gutter. */
export function PostGrid({ query, source, ...listProps }) {
  return (
    <PagedList
      query={query}
      numColumns={COLUMN_COUNT}
      renderItem={({ item }) => <PostTile post={item} source={source} />}
      ItemSeparatorComponent={null}
      skeleton={
        <View style={styles.skeleton}>
          {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
            <View key={index} style={styles.cell}>
              <Skeleton style={styles.tile} />
            </View>
          ))}
        </View>
      }
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingTop: 0 },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${Math.floor(10_000 / COLUMN_COUNT) / 100}%` },
  tile: { aspectRatio: TILE_ASPECT_RATIO, margin: TILE_MARGIN },
});
