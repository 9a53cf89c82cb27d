import { StyleSheet, View } from 'react-native';
import { extractHashtags } from '../../../functions/common/hashtags';
import { MAX_CAPTION_LENGTH, MAX_HASHTAG_COUNT } from '../../../functions/common/limits';
import { spacing } from '../../theme';
import { ChipRow } from '../ChipRow';
import { ThumbnailField } from './ThumbnailField';

/** `suggestedTags` that the caption lacks are offered as chips. */
export function CaptionField({ caption, error, suggestedTags, thumbnail, onChange }) {
  const hashtags = extractHashtags(caption);
  const options = suggestedTags
    .filter((tag) => !hashtags.includes(tag))
    .map((tag) => ({ value: tag, label: `#${tag}` }));

  return (
    <View style={styles.field}>
      <ThumbnailField
        label="Caption"
        placeholder="Write a caption. Add #hashtags to be found."
        value={caption}
        onChangeText={onChange}
        limit={MAX_CAPTION_LENGTH}
        hint={`${hashtags.length} of ${MAX_HASHTAG_COUNT} hashtags`}
        error={error}
        thumbnail={thumbnail}
      />
      {options.length > 0 && (
        <ChipRow
          options={options}
          onChange={(tag) => onChange(`${caption.trimEnd()} #${tag} `.trimStart())}
          style={styles.tags}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  tags: { marginHorizontal: -spacing.gutter },
});
