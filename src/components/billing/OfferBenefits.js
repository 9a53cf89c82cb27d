import CirclePlay from 'lucide-react-native/icons/circle-play';
import Headphones from 'lucide-react-native/icons/headphones';
import Images from 'lucide-react-native/icons/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { formatQuantity } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';

/** Lists what a subscription unlocks. `counts` holds the exclusive posts of each kind. */
export function OfferBenefits({ counts }) {
  const countedBenefits = [
    { icon: Images, count: counts.image, noun: 'exclusive photo post' },
    { icon: CirclePlay, count: counts.short_video + counts.long_video, noun: 'exclusive video' },
    { icon: Headphones, count: counts.audio, noun: 'exclusive audio post' },
  ];
  const benefits = [
    ...countedBenefits
      .filter(({ count }) => count > 0)
      .map(({ icon, count, noun }) => ({ icon, label: formatQuantity(count, noun) })),
    { icon: Sparkles, label: 'Every new exclusive post, story and live room' },
  ];

  return (
    <Card>
      {benefits.map(({ icon: Icon, label }) => (
        <View key={label} style={styles.row}>
          <Icon size={sizes.iconMedium} color={colors.credit} />
          <AppText weight="semibold" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
