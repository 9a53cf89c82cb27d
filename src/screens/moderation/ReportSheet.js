import { StyleSheet, View } from 'react-native';
import { GUIDELINES, TARGET_NOUNS } from '../../../functions/common/moderation';
import { AppText } from '../../components/AppText';
import { GuidelineRow } from '../../components/safety/GuidelineRow';
import { SheetLayout } from '../../components/SheetLayout';
import { colors, sizes, spacing } from '../../theme';

/** `route.params` is `{ targetType, targetId, parentId?, userId }`, where `userId` is the author. */
export function ReportSheet({ navigation, route }) {
  return (
    <SheetLayout title={`Report ${TARGET_NOUNS[route.params.targetType]}`}>
      <AppText color="textMuted">What’s wrong with it? They won’t know who reported.</AppText>
      <View style={styles.reasons}>
        {Object.keys(GUIDELINES).map((reason) => (
          <GuidelineRow
            key={reason}
            reason={reason}
            subtitle={null}
            style={styles.reason}
            onPress={() => navigation.replace('ReportDetails', { ...route.params, reason })}
          />
        ))}
      </View>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: spacing.xs },
  // Without a card, so that every reason fits on a small phone.
  reason: {
    minHeight: sizes.control,
    padding: 0,
    borderWidth: 0,
    backgroundColor: colors.transparent,
  },
});
