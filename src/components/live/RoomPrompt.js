import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';

/** Asks for a decision above the chat field. Each of `actions` holds the props of a `Button`. */
export function RoomPrompt({ title, message, actions }) {
  return (
    <Card role="alert" style={styles.card}>
      <View>
        <AppText variant="barLabel" align="left" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant="barCaption" weight="medium" color="textMuted">
            {message}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} isCompact style={styles.action} {...action} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderColor: colors.accent,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
