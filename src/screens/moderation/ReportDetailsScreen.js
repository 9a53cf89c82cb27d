import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { MAX_REPORT_DETAILS_LENGTH, TARGET_NOUNS } from '../../../functions/common/moderation';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { GuidelineRow } from '../../components/safety/GuidelineRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { showToast } from '../../hooks/overlays';
import { useBlockWarning } from '../../hooks/safety/useBlockedUsers';
import { useSubmitReport } from '../../hooks/safety/useSubmitReport';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

export function ReportDetailsScreen({ navigation, route }) {
  const { targetType, targetId, parentId, userId, reason } = route.params;
  const [details, setDetails] = useState('');
  const [shouldBlock, setShouldBlock] = useState(false);
  const blockWarning = useBlockWarning();
  const submission = useSubmitReport();
  const allowLeaving = useDiscardConfirmation(details.trim() !== '');

  // The switch turns off again if the warning cannot load, so that nobody blocks without reading it.
  function changeShouldBlock(isOn) {
    setShouldBlock(isOn);
    if (isOn) blockWarning.mutate(userId, { onError: () => setShouldBlock(false) });
  }

  function submitReport() {
    const report = { targetType, targetId, parentId, reason, details };
    const onSuccess = () => {
      showToast(
        `Report sent${shouldBlock ? ' and account blocked' : ''}. We’ll tell you the outcome.`,
      );
      allowLeaving();
      navigation.goBack();
    };
    submission.mutate({ report, blockedId: shouldBlock ? userId : null }, { onSuccess });
  }

  return (
    <ScreenLayout
      title={`Report ${TARGET_NOUNS[targetType]}`}
      isScrollable
      footer={
        <Button
          label={shouldBlock ? 'Report and block' : 'Send report'}
          isDisabled={details.length > MAX_REPORT_DETAILS_LENGTH || blockWarning.isPending}
          isLoading={submission.isPending}
          onPress={submitReport}
        />
      }
    >
      <GuidelineRow reason={reason} />
      {Boolean(userId) && (
        <SwitchRow
          icon={Ban}
          title="Also block this account"
          subtitle="You won’t see each other anywhere on Fondly."
          value={shouldBlock}
          onChange={changeShouldBlock}
        />
      )}
      {shouldBlock && Boolean(blockWarning.data) && (
        <Notice icon={TriangleAlert} tone="credit" message={blockWarning.data} />
      )}
      <TextField
        label="Anything we should know? (optional)"
        placeholder="Add context for the moderator"
        multiline
        limit={MAX_REPORT_DETAILS_LENGTH}
        value={details}
        onChangeText={setDetails}
      />
      <Notice
        icon={ShieldCheck}
        message="Your report is anonymous. If someone is in danger, call your local emergency number first."
      />
    </ScreenLayout>
  );
}
