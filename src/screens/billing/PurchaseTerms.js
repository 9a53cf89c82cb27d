import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { openConfiguredLink } from '../../hooks/links';

/** The terms that both stores require on a purchase screen. `children` is one more link. */
export function PurchaseTerms({ text, children }) {
  return (
    <View>
      <AppText variant="caption" color="textMuted" align="center">
        {text}
      </AppText>
      <View style={styles.links}>
        {children}
        <Button
          label="Terms"
          variant="text"
          isCompact
          onPress={() => openConfiguredLink('terms')}
        />
        <Button
          label="Privacy"
          variant="text"
          isCompact
          onPress={() => openConfiguredLink('privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
