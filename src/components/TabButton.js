import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

const MAX_SHOWN_BADGE_COUNT = 9;

export function TabButton({ label, icon: Icon, isSelected, badgeCount = 0, onPress }) {
  return (
    <PressableScale
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon
          size={26}
          strokeWidth={isSelected ? 2.5 : 1.8}
          color={isSelected ? colors.text : colors.textMuted}
        />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="badge" color="white">
              {badgeCount > MAX_SHOWN_BADGE_COUNT ? `${MAX_SHOWN_BADGE_COUNT}+` : badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <View style={[styles.dot, isSelected && styles.selectedDot]} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingTop: 7,
  },
  dot: { width: 4, height: 4, borderRadius: radii.full },
  selectedDot: { backgroundColor: colors.accent },
  badge: {
    position: 'absolute',
    top: -6,
    right: -10,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.primary,
    borderRadius: radii.full,
  },
});
