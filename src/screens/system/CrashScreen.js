import HeartCrack from 'lucide-react-native/icons/heart-crack';
import { StyleSheet, View } from 'react-native';
import { EmptyView } from '../../components/EmptyView';
import { colors } from '../../theme';

export function CrashScreen({ onRestart }) {
  return (
    <View style={styles.screen}>
      <EmptyView
        icon={HeartCrack}
        title="Something broke"
        message="Sorry about that. Your loves, drafts and uploads are safe."
        actionLabel="Restart Fondly"
        onAction={onRestart}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
