import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';

export function OfferHeader({ creator, price }) {
  return (
    <View style={styles.header}>
      <Avatar user={creator} size={72} />
      <View style={styles.text}>
        <AppText variant="button" align="left" numberOfLines={2}>
          {creator.displayName}
        </AppText>
        <AppText color="textMuted">
          <AppText variant="title" color="credit">
            {price}
          </AppText>{' '}
          a&nbsp;month
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: 2 },
});
