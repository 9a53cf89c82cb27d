import { StyleSheet, View } from 'react-native';
import { GUIDELINES } from '../../../functions/common/moderation';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/format';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { GUIDELINE_ICONS } from './guidelineIcons';
import { Quote } from './Quote';

function getStatusBadge({ state, appeal }) {
  if (state === 'reversed') return { label: 'Reversed', tone: 'earnings' };
  if (appeal?.state === 'pending') return { label: 'Appeal in review', tone: 'credit' };
  return appeal && { label: 'Appeal declined', tone: 'neutral' };
}

/** Shows a sanction to its recipient or to staff. `children` are the actions. */
export function SanctionCard({ sanction, title, excerpt, children }) {
  const { reason, note, appeal, state, createdAt } = sanction;
  const badge = getStatusBadge(sanction);

  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={GUIDELINE_ICONS[reason]} tone={state === 'active' ? 'danger' : 'neutral'} />
        <View style={styles.text}>
          <AppText weight="bold">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {GUIDELINES[reason].title} · {formatDate(createdAt)}
          </AppText>
        </View>
      </View>
      {badge && <Badge {...badge} style={styles.badge} />}
      <Quote label="What was reported" text={excerpt} numberOfLines={6} />
      <Quote label="Moderator’s note" text={note} />
      <Quote label="Appeal" text={appeal?.text} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  badge: { alignSelf: 'flex-start' },
});
