import Heart from 'lucide-react-native/icons/heart';
import Radio from 'lucide-react-native/icons/radio';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatCents, formatDate } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { WrappingRow } from '../WrappingRow';

const ENTRY_TYPES = {
  love: { label: 'Love', icon: Heart, tone: 'accent' },
  liveLove: { label: 'Live loves', icon: Radio, tone: 'accent' },
  subscription: { label: 'Subscription', icon: Star, tone: 'credit' },
  refund: { label: 'Refund', icon: Undo2, tone: 'danger' },
};

export function StatementRow({ entry }) {
  const { label, icon, tone } = ENTRY_TYPES[entry.type];
  const isRefund = entry.type === 'refund';
  const netColor = isRefund ? 'danger' : 'earnings';
  return (
    <Card accessible style={styles.card}>
      <WrappingRow
        trailing={
          <AppText weight="bold" color={entry.isPayable ? netColor : 'textMuted'}>
            {isRefund ? '' : '+'}
            {formatCents(entry.amountCents)}
          </AppText>
        }
      >
        <View style={styles.summary}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.text}>
            <AppText weight="bold" align="left" numberOfLines={1}>
              {entry.payer?.displayName ?? 'A Fondly member'}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {label} · {formatDate(entry.createdAt)}
            </AppText>
          </View>
        </View>
      </WrappingRow>
      <AppText variant="caption" color="textMuted">
        {describeAmounts(entry)}
      </AppText>
    </Card>
  );
}

function describeAmounts({ grossCents, storeFeeCents, platformFeeCents, isPayable }) {
  const feesText =
    storeFeeCents || platformFeeCents
      ? `Store fee ${formatCents(storeFeeCents)} · Fondly fee ${formatCents(platformFeeCents)}`
      : 'No fees';
  const sandboxText = isPayable ? '' : ' · Test purchase, not paid out';
  return `Gross ${formatCents(grossCents)} · ${feesText}${sandboxText}`;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
