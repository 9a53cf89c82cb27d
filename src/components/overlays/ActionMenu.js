import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { PressableScale } from '../PressableScale';
import { ModalLayer } from './ModalLayer';

export function ActionMenu({ title, actions, onClose }) {
  const insets = useSafeAreaInsets();

  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <ModalLayer
      onDismiss={onClose}
      style={[styles.layer, { paddingBottom: insets.bottom + spacing.md }]}
    >
      <Card role="menu" style={styles.menu}>
        {Boolean(title) && (
          <AppText variant="label" color="textMuted" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
        )}
        <ScrollView>
          {actions.map((action) => {
            const color = action.isDestructive ? 'danger' : 'text';
            return (
              <PressableScale
                key={action.label}
                role="menuitem"
                onPress={() => runAction(action)}
                style={styles.action}
              >
                <action.icon size={sizes.iconMedium} color={colors[color]} />
                <AppText weight="bold" color={color} style={styles.label}>
                  {action.label}
                </AppText>
              </PressableScale>
            );
          })}
        </ScrollView>
      </Card>
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.md },
  menu: { maxHeight: '80%', gap: 0, paddingVertical: spacing.sm, borderRadius: radii.sheet },
  title: { paddingVertical: spacing.sm },
  action: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  label: { flex: 1 },
});
