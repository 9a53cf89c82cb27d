import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_COMMENT_LENGTH } from '../../../functions/common/limits';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useCommentDraft } from '../../hooks/comments/useCommentDraft';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../../theme';

const COUNTER_START_LENGTH = MAX_COMMENT_LENGTH - 100;
const MAX_INPUT_HEIGHT = 120;

/** Text past the limit is kept and marked, never truncated. */
export function CommentComposer({ postId, isAutoFocused, onSent }) {
  const { text, setText, isValid, sendDraft } = useCommentDraft(postId);
  const isOverLimit = text.length > MAX_COMMENT_LENGTH;

  function handleSend() {
    sendDraft();
    onSent();
  }

  return (
    <View style={styles.composer}>
      {text.length >= COUNTER_START_LENGTH && (
        <AppText variant="caption" align="right" color={isOverLimit ? 'danger' : 'textMuted'}>
          {text.length}/{MAX_COMMENT_LENGTH}
        </AppText>
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          rows={text === '' ? 1 : undefined}
          aria-label="Comment"
          autoFocus={isAutoFocused}
          placeholder="Comment…"
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={text}
          onChangeText={setText}
          style={[styles.input, isOverLimit && styles.invalid]}
        />
        <IconButton
          icon={ArrowUp}
          label="Post comment"
          variant="primary"
          color="white"
          isDisabled={!isValid}
          onPress={handleSend}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - 1,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.button.fontSize,
    backgroundColor: colors.surface,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  invalid: { borderColor: colors.danger },
});
