import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import { formatCount } from '../../utils/format';
import { AppText } from '../AppText';
import { PressableScale } from '../PressableScale';

export function ProfileStat({ count, label, onPress }) {
  const Container = onPress ? PressableScale : View;
  return (
    <Container
      accessible
      aria-label={`${formatCount(count)} ${label}`}
      style={styles.stat}
      {...(onPress && { onPress })}
    >
      <AppText variant="heading">{formatCount(count)}</AppText>
      <AppText variant="badge" color="textMuted" align="center">
        {label}
      </AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  stat: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center' },
});
