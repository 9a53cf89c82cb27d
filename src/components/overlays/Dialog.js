import { ScrollView, StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { TitledMessage } from '../TitledMessage';
import { ModalLayer } from './ModalLayer';

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}) {
  return (
    <ModalLayer onDismiss={() => onAnswer(false)} style={styles.layer}>
      <Card role="alertdialog" style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.text}>
          <TitledMessage title={title} message={message} />
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
      </Card>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'center', padding: spacing.xl },
  dialog: { maxHeight: '85%', gap: spacing.sm, padding: spacing.xl, borderRadius: radii.sheet },
  text: { alignItems: 'center', paddingBottom: spacing.md },
});
