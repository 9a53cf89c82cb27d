import { StyleSheet, View } from 'react-native';
import { useHeroHeight } from '../../hooks/discovery/useHeroHeight';
import { sizes, spacing } from '../../theme';
import { Skeleton } from '../Skeleton';
import { ProfilePanel } from './ProfilePanel';

export function ProfileSkeleton() {
  const heroHeight = useHeroHeight({ hasPhoto: true });
  return (
    <View>
      <Skeleton height={heroHeight} style={styles.hero} />
      <ProfilePanel>
        <Skeleton width="55%" height={26} />
        <Skeleton width="30%" height={14} />
        <Skeleton width="90%" height={14} />
        <Skeleton height={64} radius="card" />
        <View style={styles.buttons}>
          <Skeleton height={sizes.touchTarget} radius="full" style={styles.button} />
          <Skeleton height={sizes.touchTarget} radius="full" style={styles.button} />
        </View>
      </ProfilePanel>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: 0 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
