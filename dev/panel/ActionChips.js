import { StyleSheet, View } from 'react-native';
import { Chip } from '../../src/components/Chip';
import { showToast } from '../../src/stores/overlayStore';
import { spacing } from '../../src/theme';

/** One chip per `{ label: action }` entry. The panel closes so that the result is visible. */
export function ActionChips({ actions, onClose }) {
  async function runAction(label) {
    onClose();
    try {
      await actions[label]();
      showToast(`Done: ${label}`);
    } catch (error) {
      showToast(error.message, { isError: true });
    }
  }

  return (
    <View style={styles.chips}>
      {Object.keys(actions).map((label) => (
        <Chip key={label} label={label} onPress={() => runAction(label)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
