import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CreditPill } from '../../components/CreditPill';
import { Logo } from '../../components/Logo';
import { TextTabs } from '../../components/TextTabs';
import { useAvailableCredits } from '../../hooks/useWallet';
import { spacing } from '../../theme';

const LOGO_SIZE = 28;
const SIDE_WIDTH = 84;
const FEED_OPTIONS = [
  { value: 'Following', label: 'Following' },
  { value: 'ForYou', label: 'For You' },
];

export function HomeHeader({ feedName, onSelectFeed }) {
  const navigation = useNavigation();
  const credits = useAvailableCredits();

  return (
    <View style={styles.header}>
      <View style={styles.logo}>
        <Logo size={LOGO_SIZE} />
      </View>
      <TextTabs
        options={FEED_OPTIONS}
        value={feedName}
        onChange={onSelectFeed}
        style={styles.tabs}
      />
      <View style={styles.credits}>
        <CreditPill credits={credits} onPress={() => navigation.navigate('LoveStore')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  // Takes spare width until it balances the credit pill, which centers the tabs.
  logo: { flex: 100, minWidth: LOGO_SIZE, maxWidth: SIDE_WIDTH },
  tabs: { flexGrow: 1, flexShrink: 1 },
  credits: { minWidth: SIDE_WIDTH, alignItems: 'flex-end' },
});
