import Eye from 'lucide-react-native/icons/eye';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Quote } from '../../components/safety/Quote';
import { Section } from '../../components/Section';
import { UserRow } from '../../components/UserRow';
import { useCaseMedia } from '../../hooks/safety/useModeration';
import { formatQuantity } from '../../utils/format';
import { DELETED_USER, describeTarget } from '../../utils/moderationLabels';
import { CaseMedia } from './CaseMedia';

/** Shows the target as it was when it was first reported. Its media loads on request. */
export function CaseTarget({ moderationCase }) {
  const { id, author, text, contextText, targetType, state, hasMedia } = moderationCase;
  const media = useCaseMedia();
  const violations = formatQuantity(moderationCase.authorSanctionCount, 'violation');

  return (
    <Section title={`Reported ${describeTarget(moderationCase)}`}>
      <Card>
        <UserRow
          user={author ?? DELETED_USER}
          subtitle={author ? `@${author.handle} · ${violations}` : 'No longer on Fondly'}
          trailing={moderationCase.isAuthorSuspended && <Badge label="Suspended" tone="danger" />}
        />
        {Boolean(text) && <AppText selectable>{text}</AppText>}
        <Quote
          label={targetType === 'comment' ? 'On the post' : 'In the room'}
          text={contextText}
          numberOfLines={3}
        />
        {media.data && <CaseMedia items={media.data.items} />}
        {hasMedia && state !== 'dismissed' && (
          <>
            <Button
              label={media.data ? 'Reload media' : 'Show media'}
              icon={Eye}
              variant="secondary"
              isLoading={media.isPending}
              onPress={() => media.mutate(id)}
            />
            <AppText variant="caption" color="textMuted" align="center">
              Each view is recorded in the audit log.
            </AppText>
          </>
        )}
      </Card>
      {state === 'dismissed' && <Notice message="This case was dismissed." />}
    </Section>
  );
}
