import { MAX_APPEAL_LENGTH } from '../../../functions/common/moderation';
import { GuidelineRow } from '../../components/safety/GuidelineRow';
import { Quote } from '../../components/safety/Quote';
import { useAppealSanction } from '../../hooks/safety/useSanctions';
import { ExplanationForm } from '../moderation/ExplanationForm';

const APPEAL_FIELD = {
  label: 'Why was this a mistake?',
  hint: 'You can appeal a decision once, so include everything.',
  limit: MAX_APPEAL_LENGTH,
};

export function AppealScreen({ route }) {
  const { sanction } = route.params;
  const appeal = useAppealSanction();

  return (
    <ExplanationForm
      title="Appeal"
      fieldProps={APPEAL_FIELD}
      buttonProps={{ label: 'Send appeal' }}
      mutation={appeal}
      createVariables={(text) => ({ sanctionId: sanction.id, text })}
      successMessage="Appeal sent. We’ll tell you the outcome."
    >
      <GuidelineRow reason={sanction.reason} />
      <Quote label="What was reported" text={sanction.excerpt} />
    </ExplanationForm>
  );
}
