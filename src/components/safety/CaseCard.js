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

const CLOSED_BADGES = {
  actioned: { label: 'Action taken', tone: 'danger' },
  dismissed: { label: 'Dismissed', tone: 'neutral' },
};

export function CaseCard({ moderationCase, now, onPress }) {
  const { author, text, reasons, reportCount, state, queuedAt } = moderationCase;
  const badge = CLOSED_BADGES[state] ?? { label: formatQuantity(reportCount, 'report') };

  return (
    <PressableScale onPress={onPress}>
      <Card>
        <UserRow
          user={author ?? DELETED_USER}
          avatarSize={40}
          subtitle={`${describeTarget(moderationCase)} · ${formatAge(queuedAt, now)}`}
          trailing={<Badge {...badge} />}
        />
        <Quote text={text} numberOfLines={3} />
        <View style={styles.reasons}>
          {reasons.map((reason) => (
            <Badge key={reason} tone="neutral" label={GUIDELINES[reason].title} />
          ))}
        </View>
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
