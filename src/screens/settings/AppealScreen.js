import { useState } from 'react';
import { MAX_APPEAL_LENGTH } from '../../../functions/common/moderation';
import { Button } from '../../components/Button';
import { GuidelineRow } from '../../components/safety/GuidelineRow';
import { Quote } from '../../components/safety/Quote';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TextField } from '../../components/TextField';
import { showToast } from '../../hooks/overlays';
import { useAppealSanction } from '../../hooks/safety/useSanctions';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

export function AppealScreen({ navigation, route }) {
  const { sanction } = route.params;
  const [text, setText] = useState('');
  const appeal = useAppealSanction();
  const hasText = text.trim() !== '';
  const allowLeaving = useDiscardConfirmation(hasText);

  function submitAppeal() {
    const onSuccess = () => {
      showToast('Appeal sent. We’ll tell you the outcome.');
      allowLeaving();
      navigation.goBack();
    };
    appeal.mutate({ sanctionId: sanction.id, text }, { onSuccess });
  }

  return (
    <ScreenLayout
      title="Appeal"
      isScrollable
      footer={
        <Button
          label="Send appeal"
          isDisabled={!hasText || text.length > MAX_APPEAL_LENGTH}
          isLoading={appeal.isPending}
          onPress={submitAppeal}
        />
      }
    >
      <TextField
        label="Why was this a mistake?"
        hint="You can appeal a decision once, so include everything."
        multiline
        limit={MAX_APPEAL_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <GuidelineRow reason={sanction.reason} />
      <Quote label="What was reported" text={sanction.excerpt} />
    </ScreenLayout>
  );
}
