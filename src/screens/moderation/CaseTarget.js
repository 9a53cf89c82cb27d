import Eye from 'lucide-react-native/icons/eye';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Quote } from '../../components/safety/Quote';
import { Section } from '../../components/Section';
import { UserRow } from '../../components/UserRow';
import { useCaseMedia } from '../../hooks/safety/useModeration';
import { spacing } from '../../theme';
import { formatQuantity } from '../../utils/format';
import { DELETED_USER, describeTarget } from '../../utils/moderationLabels';
import { CaseMedia } from './CaseMedia';

/** Shows the target as it was when it was first reported. Its media loads on request. */
export function CaseTarget({ moderationCase }) {
  const { id, author, text, contextText, targetType, state, hasMedia } = moderationCase;
  const { authorSanctionCount, isAuthorSuspended } = moderationCase;
  const media = useCaseMedia();

  return (
    <Section title={`Reported ${describeTarget(moderationCase)}`}>
      <Card>
        <UserRow
          user={author ?? DELETED_USER}
          subtitle={author ? undefined : 'No longer on Fondly'}
        />
        <View style={styles.badges}>
          <Badge
            label={formatQuantity(authorSanctionCount, 'violation')}
            tone={authorSanctionCount > 0 ? 'credit' : 'neutral'}
          />
          {isAuthorSuspended && <Badge label="Suspended" tone="danger" />}
        </View>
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

const styles = StyleSheet.create({ badges: { flexDirection: 'row', gap: spacing.xs } });
