import { StyleSheet, View } from 'react-native';
import { GUIDELINES } from '../../../functions/common/moderation';
import { spacing } from '../../theme';
import { formatAge, formatQuantity } from '../../utils/format';
import { DELETED_USER, describeTarget } from '../../utils/moderationLabels';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { PressableScale } from '../PressableScale';
import { UserRow } from '../UserRow';
import { Quote } from './Quote';

function getStatusBadge({ queue, state, reportCount }) {
  if (queue === 'appealed') return { label: 'Appealed', tone: 'credit' };
  if (state === 'actioned') return { label: 'Action taken', tone: 'danger' };
  if (state === 'dismissed') return { label: 'Dismissed', tone: 'earnings' };
  return { label: formatQuantity(reportCount, 'report') };
}

export function CaseCard({ moderationCase, now, onPress }) {
  const { author, text, reasons, queuedAt } = moderationCase;

  return (
    <PressableScale onPress={onPress}>
      <Card>
        <UserRow
          user={author ?? DELETED_USER}
          avatarSize={40}
          subtitle={`${describeTarget(moderationCase)} · ${formatAge(queuedAt, now)}`}
        />
        <Quote text={text} numberOfLines={3} />
        <View style={styles.badges}>
          <Badge {...getStatusBadge(moderationCase)} />
          {reasons.map((reason) => (
            <Badge key={reason} tone="neutral" label={GUIDELINES[reason].title} />
          ))}
        </View>
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
