import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_CHAT_MESSAGE_LENGTH } from '../../../functions/common/limits';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

const COUNTER_VISIBLE_LENGTH = 150;

/** Text over the limit is kept and marked, never cut. `mutedLabel` disables the field. */
export function ChatField({ value, mutedLabel, onChange, onSend }) {
  const textLength = value.trim().length;
  const isOverLimit = textLength > MAX_CHAT_MESSAGE_LENGTH;
  const canSend = textLength > 0 && !isOverLimit && !mutedLabel;

  return (
    <View style={[styles.frame, isOverLimit && styles.invalid]}>
      <TextInput
        aria-label="Chat message"
        value={mutedLabel ? '' : value}
        placeholder={mutedLabel ?? 'Message'}
        editable={!mutedLabel}
        onChangeText={onChange}
        onSubmitEditing={() => canSend && onSend()}
        submitBehavior="submit"
        returnKeyType="send"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {textLength >= COUNTER_VISIBLE_LENGTH && (
        <AppText variant="badge" color={isOverLimit ? 'danger' : 'textMuted'}>
          {textLength}/{MAX_CHAT_MESSAGE_LENGTH}
        </AppText>
      )}
      <IconButton
        icon={SendHorizontal}
        label="Send"
        color={canSend ? 'accent' : 'text'}
        isDisabled={!canSend}
        onPress={onSend}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    backgroundColor: colors.scrim,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.glass,
  },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    fontFamily: typography.caption.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
