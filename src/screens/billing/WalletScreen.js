import Heart from 'lucide-react-native/icons/heart';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PurchaseRow } from '../../components/billing/PurchaseRow';
import { SentLoveRow } from '../../components/billing/SentLoveRow';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { ChipRow } from '../../components/ChipRow';
import { EmptyView } from '../../components/EmptyView';
import { PagedList } from '../../components/PagedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useWalletHistory } from '../../hooks/billing/useWalletActivity';
import { spacing } from '../../theme';
import { WalletSummary } from './WalletSummary';

const HISTORY_OPTIONS = [
  { value: 'purchases', label: 'Purchases' },
  { value: 'loves', label: 'Loves sent' },
];

const EMPTY_STATES = {
  purchases: {
    icon: Receipt,
    title: 'No purchases yet',
    message: 'Love packs and subscription payments will be listed here.',
  },
  loves: {
    icon: Heart,
    title: 'No loves sent yet',
    message: 'Tap the heart on a post to pay its creator 1¢.',
  },
};

export function WalletScreen({ navigation }) {
  const [historyType, setHistoryType] = useState('purchases');
  const query = useWalletHistory(historyType);

  function renderItem({ item }) {
    if (historyType === 'purchases') return <PurchaseRow purchase={item} />;
    const openPost = () => navigation.push('PostDetail', { postId: item.postId });
    return <SentLoveRow love={item} onOpenPost={openPost} />;
  }

  return (
    <ScreenLayout title="Wallet">
      <PagedList
        query={query}
        renderItem={renderItem}
        skeleton={<CardsSkeleton heights={[66, 66, 66]} />}
        emptyView={<EmptyView {...EMPTY_STATES[historyType]} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <WalletSummary />
            <ChipRow
              options={HISTORY_OPTIONS}
              value={historyType}
              onChange={setHistoryType}
              style={styles.chips}
            />
          </View>
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  chips: { marginHorizontal: -spacing.gutter },
});
