import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { BackButton } from '../BackButton';
import { ScreenLayout } from '../ScreenLayout';

/** One question of a flow, under dashes that show the progress. */
export function StepLayout({
  stepIndex,
  stepCount,
  question,
  explanation,
  onBack,
  footer,
  children,
}) {
  const header = (
    <View style={styles.header}>
      <BackButton {...(onBack && { onPress: onBack })} />
      <View accessible aria-label={`Step ${stepIndex + 1} of ${stepCount}`} style={styles.dashes}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.dash, index <= stepIndex && styles.reached]} />
        ))}
      </View>
    </View>
  );

  return (
    <ScreenLayout header={header} footer={footer} isScrollable>
      <View style={styles.question}>
        <AppText variant="display" role="heading">
          {question}
        </AppText>
        <AppText color="textMuted">{explanation}</AppText>
      </View>
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.gutter + sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  dashes: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  dash: { width: 32, height: 4, borderRadius: radii.full, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
  question: { gap: spacing.sm, paddingVertical: spacing.sm },
});
