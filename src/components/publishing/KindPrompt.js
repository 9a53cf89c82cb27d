import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors, gradients, radii } from '../../theme';
import { EmptyView } from '../EmptyView';
import { KIND_PRESENTATION } from './kindPresentation';

/** Says what a post of `kind` holds, in the frame where its preview will be. */
export function KindPrompt({ kind }) {
  const { icon, prompt, description } = KIND_PRESENTATION[kind];
  return (
    <LinearGradient colors={gradients.accentCard} style={styles.frame}>
      <EmptyView icon={icon} tone="live" title={prompt} message={description} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, borderRadius: radii.media, borderWidth: 1, borderColor: colors.border },
});
