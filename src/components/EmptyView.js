import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { TitledMessage } from './TitledMessage';

export function EmptyView({ icon, tone, title, message, actionLabel, onAction }) {
  return (
    <View style={styles.view}>
      <IconTile icon={icon} tone={tone} size={64} />
      <TitledMessage title={title} message={message} />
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
});
