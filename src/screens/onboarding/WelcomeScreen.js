import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PhotoWall } from '../../components/onboarding/PhotoWall';
import { Wordmark } from '../../components/Wordmark';
import { useIsPhoneSignInAvailable } from '../../hooks/onboarding/useSignIn';
import { colors, spacing } from '../../theme';
import { TermsAgreement } from './TermsAgreement';

export function WelcomeScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const isPhoneAvailable = useIsPhoneSignInAvailable();
  const [hasAgreed, setHasAgreed] = useState(false);
  const [hasTriedToContinue, setHasTriedToContinue] = useState(false);

  function continueWith(channel) {
    setHasTriedToContinue(true);
    if (hasAgreed) navigation.navigate('SignIn', { channel });
  }

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.scrollContent}>
      <PhotoWall />
      <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
        <View style={styles.pitch}>
          <Wordmark />
          <AppText variant="display" role="heading">
            Every love pays.
          </AppText>
          <AppText color="textMuted">
            Share what you make and earn from day one. No ads, and nothing held back.
          </AppText>
        </View>
        <TermsAgreement
          hasAgreed={hasAgreed}
          onChange={setHasAgreed}
          isErrorShown={hasTriedToContinue && !hasAgreed}
        />
        <Button label="Continue with email" icon={Mail} onPress={() => continueWith('email')} />
        {isPhoneAvailable && (
          <Button
            label="Continue with phone"
            icon={Smartphone}
            variant="secondary"
            onPress={() => continueWith('phone')}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  // The wordmark overlaps the faded end of the photos.
  content: { gap: spacing.md, marginTop: -spacing.xxl, paddingHorizontal: spacing.xl },
  pitch: { gap: spacing.sm, paddingBottom: spacing.sm },
});
