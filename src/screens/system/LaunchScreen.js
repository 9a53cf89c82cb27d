import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { colors } from '../../theme';

/** Continues the splash screen until `pendingQuery`, the account, has loaded. */
export function LaunchScreen({ pendingQuery }) {
  const logo = <Logo size={96} />;
  return (
    <View style={styles.screen}>
      {pendingQuery ? <QueryPlaceholder query={pendingQuery} skeleton={logo} /> : logo}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
});
