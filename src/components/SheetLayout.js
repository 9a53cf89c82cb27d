import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The frame of a route with `presentation: 'sheet'`. It fits its content, and closing it goes back. */
export function SheetLayout({ title, headerRight, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // The screen beneath keeps its focused field, whose keyboard would cover the sheet.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  function closeSheet() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <GestureHandlerRootView style={styles.fill}>
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        accessibilityRole="none"
        topInset={insets.top + spacing.lg}
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        onClose={closeSheet}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            <View style={styles.header}>
              <AppText variant="heading" role="heading" numberOfLines={2} style={styles.fill}>
                {title}
              </AppText>
              {headerRight}
              <IconButton icon={X} label="Close" color="textMuted" onPress={closeSheet} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

function Backdrop(props) {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.65} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
  },
  handle: { width: 40, backgroundColor: colors.border },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.sm,
  },
});
