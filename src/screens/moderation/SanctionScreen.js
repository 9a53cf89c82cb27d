import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUIDELINES, MAX_MODERATOR_NOTE_LENGTH } from '../../../functions/common/moderation';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { showToast } from '../../hooks/overlays';
import { useApplySanction } from '../../hooks/safety/useModeration';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { spacing } from '../../theme';
import { getSanctionLabels } from '../../utils/moderationLabels';

export function SanctionScreen({ navigation, route }) {
  const { caseId, type } = route.params;
  const labels = getSanctionLabels(route.params);
  const [reason, setReason] = useState(route.params.reason);
  const [note, setNote] = useState('');
  const sanction = useApplySanction();
  const allowLeaving = useDiscardConfirmation(note.trim() !== '');

  function submitSanction() {
    const onSuccess = () => {
      showToast(labels.result);
      allowLeaving();
      navigation.goBack();
    };
    sanction.mutate({ caseId, type, reason, note }, { onSuccess });
  }

  return (
    <ScreenLayout
      title={labels.action}
      isScrollable
      footer={
        <Button
          label="Confirm and notify"
          variant="danger"
          isDisabled={note.length > MAX_MODERATOR_NOTE_LENGTH}
          isLoading={sanction.isPending}
          onPress={submitSanction}
        />
      }
    >
      <Notice icon={Info} message={labels.effect} />
      <Section title="Guideline broken">
        <View style={styles.reasons}>
          {Object.entries(GUIDELINES).map(([value, { title }]) => (
            <Chip
              key={value}
              label={title}
              isSelected={value === reason}
              onPress={() => setReason(value)}
            />
          ))}
        </View>
      </Section>
      <TextField
        label="Note to the author (optional)"
        hint="They see the guideline and this note, and can appeal once."
        multiline
        limit={MAX_MODERATOR_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
