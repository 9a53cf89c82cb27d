import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Checkbox } from '../../components/Checkbox';
import { openConfiguredLink } from '../../hooks/links';

export function TermsAgreement({ hasAgreed, onChange, isErrorShown }) {
  const renderLink = (name, label) => (
    <AppText
      variant="caption"
      role="link"
      onPress={() => openConfiguredLink(name)}
      style={styles.link}
    >
      {label}
    </AppText>
  );

  return (
    <View>
      <View style={styles.row}>
        <Checkbox
          label="I am 18 or older and accept the terms"
          isChecked={hasAgreed}
          onChange={onChange}
        />
        <AppText variant="caption" color="textMuted" style={styles.text}>
          I am 18 or older, and I accept the {renderLink('terms', 'Terms')} and the{' '}
          {renderLink('privacy', 'Privacy Policy')}.
        </AppText>
      </View>
      {isErrorShown && (
        <AppText variant="caption" color="danger" role="alert">
          Check the box to continue.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  link: { textDecorationLine: 'underline' },
});
