import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_HIDDEN_WORDS_LENGTH, parseHiddenWords } from '../../../functions/common/hiddenWords';
import { Chip } from '../../components/Chip';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useSavePreferences } from '../../hooks/usePreferences';
import { spacing } from '../../theme';
import { formatInteger } from '../../utils/format';

/** `savedText` is the stored `hiddenWords` preference. Each change is saved at once. */
export function HiddenWordsEditor({ savedText }) {
  const saveMutation = useSavePreferences('safety');
  const [draft, setDraft] = useState('');
  useDiscardConfirmation(draft.trim() !== '');

  const words = parseHiddenWords(savedText);
  const textWithDraft = parseHiddenWords(`${savedText}\n${draft}`).join('\n');
  const isOverLimit = textWithDraft.length > MAX_HIDDEN_WORDS_LENGTH;
  const canAdd = draft.trim() !== '' && !isOverLimit;

  function addWords() {
    if (!canAdd) return;
    // The user may have started on the next word while this one was being saved.
    const onSuccess = () => setDraft((text) => (text === draft ? '' : text));
    saveMutation.mutate({ hiddenWords: textWithDraft }, { onSuccess });
  }

  function removeWord(word) {
    saveMutation.mutate({ hiddenWords: words.filter((other) => other !== word).join('\n') });
  }

  return (
    <>
      <TextField
        label="Add a word, phrase or emoji"
        hint="Separate several with commas."
        error={
          isOverLimit
            ? `The list holds ${formatInteger(MAX_HIDDEN_WORDS_LENGTH)} characters. Remove something first.`
            : undefined
        }
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        value={draft}
        onChangeText={setDraft}
        onSubmitEditing={addWords}
        trailing={
          <IconButton
            icon={Plus}
            label="Add"
            color="accent"
            isDisabled={!canAdd}
            onPress={addWords}
            style={styles.add}
          />
        }
      />
      {words.length === 0 ? (
        <EmptyView
          icon={MessageSquareOff}
          title="No hidden words yet"
          message="Capitals and accents don’t matter."
        />
      ) : (
        <Section title={`${words.length} hidden`}>
          <View style={styles.words}>
            {words.map((word) => (
              <View key={word} style={styles.word}>
                <Chip
                  icon={X}
                  label={word}
                  aria-label={`Remove ${word}`}
                  onPress={() => removeWord(word)}
                />
              </View>
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  add: { marginRight: -spacing.md },
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  word: { maxWidth: '100%' },
});
