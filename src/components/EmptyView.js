import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

export function EmptyView({ icon, tone, title, message, actionLabel, onAction }) {
  return (
    <View style={styles.view}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.text}>
        <AppText variant="heading" align="center" role="heading">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        )}
      </View>
      {Boolean(actionLabel) && <Button label={actionLabel} isCompact onPress={() => onAction()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  text: { gap: spacing.xs, maxWidth: 320 },
});
