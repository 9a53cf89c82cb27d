import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { TextTabs } from '../../components/TextTabs';
import { spacing } from '../../theme';
import { CreditBalance } from '../post/CreditBalance';

const LOGO_SIZE = 28;
const SIDE_WIDTH = 84;
const FEED_OPTIONS = [
  { value: 'Following', label: 'Following' },
  { value: 'ForYou', label: 'For You' },
];

export function HomeHeader({ feedName, onSelectFeed }) {
  return (
    <View style={styles.header}>
      <View style={styles.logo}>
        <View style={styles.firstLine} />
        <Logo size={LOGO_SIZE} />
      </View>
      <TextTabs
        options={FEED_OPTIONS}
        value={feedName}
        onChange={onSelectFeed}
        style={styles.tabs}
      />
      <View style={styles.credits}>
        <CreditBalance />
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
  // Takes spare width until it balances the credit pill, which centers the tabs. When large text
  // leaves too little, the logo wraps below `firstLine` and is clipped.
  logo: {
    flex: 100,
    maxWidth: SIDE_WIDTH,
    height: LOGO_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
  },
  firstLine: { width: 1, height: LOGO_SIZE },
  tabs: { flexGrow: 1, marginLeft: -spacing.sm },
  credits: { minWidth: SIDE_WIDTH, alignItems: 'flex-end' },
});
