import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../src/components/AppText';
import { IconButton } from '../../src/components/IconButton';
import { ModalLayer } from '../../src/components/overlays/ModalLayer';
import { colors, radii, spacing } from '../../src/theme';
import { BillingSection } from './BillingSection';
import { ClockSection } from './ClockSection';
import { InboxSection } from './InboxSection';
import { LoginsSection } from './LoginsSection';
import { MediaSection } from './MediaSection';
import { PushSection } from './PushSection';

export function DevPanel({ adapters }) {
  const [isOpen, setIsOpen] = useState(false);
  const sectionProps = { adapters, onClose: () => setIsOpen(false) };

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Wrench size={12} color={colors.onCredit} />
      </Pressable>
    );
  }
  return (
    <ModalLayer onDismiss={sectionProps.onClose}>
      <SafeAreaView style={styles.panel}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.header}>
            <AppText variant="title">Dev panel</AppText>
            <IconButton
              icon={X}
              label="Close dev panel"
              variant="surface"
              onPress={sectionProps.onClose}
            />
          </View>
          <LoginsSection {...sectionProps} />
          <InboxSection {...sectionProps} />
          <BillingSection {...sectionProps} />
          <MediaSection {...sectionProps} />
          <ClockSection {...sectionProps} />
          <PushSection {...sectionProps} />
        </ScrollView>
      </SafeAreaView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '30%',
    left: 0,
    paddingHorizontal: 2,
    paddingVertical: spacing.lg,
    backgroundColor: colors.credit,
    borderTopRightRadius: radii.small,
    borderBottomRightRadius: radii.small,
  },
  panel: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.xl, padding: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
