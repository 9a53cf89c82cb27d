import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { addRecentSearch } from '../../stores/recentSearchStore';
import { useDebouncedValue } from '../useDebouncedValue';

const DEBOUNCE_DELAY_MS = 250;

/**
 * The state of Explore's search, which is active from `startSearch` until `cancelSearch` or Android's
 * back button. `queryText` is the trimmed and debounced `inputText`.
 */
export function useSearchSession() {
  const [isActive, setIsActive] = useState(false);
  const [inputText, setInputText] = useState('');
  const trimmedText = inputText.trim();
  const debouncedText = useDebouncedValue(trimmedText, DEBOUNCE_DELAY_MS);

  const cancelSearch = useCallback(() => {
    Keyboard.dismiss();
    setInputText('');
    setIsActive(false);
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        cancelSearch();
        return true;
      });
      return () => subscription.remove();
    }, [isActive, cancelSearch]),
  );

  function saveSearch() {
    Keyboard.dismiss();
    if (trimmedText) addRecentSearch(trimmedText);
  }

  return {
    isActive,
    inputText,
    queryText: trimmedText && debouncedText,
    setInputText,
    startSearch: () => setIsActive(true),
    cancelSearch,
    saveSearch,
  };
}
