import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CreditPill } from '../../components/CreditPill';
import { Logo } from '../../components/Logo';
import { TextTabs } from '../../components/TextTabs';
import { useAvailableCredits } from '../../hooks/useWallet';
import { spacing } from '../../theme';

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
        <Logo size={28} />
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
  // As wide as a typical credit pill, which centers the tabs; it gives way first on a narrow screen.
  logo: { width: 92, minWidth: 28, flexShrink: 100 },
  tabs: { flexGrow: 1, flexShrink: 1 },
  credits: { minWidth: 92, alignItems: 'flex-end' },
});
