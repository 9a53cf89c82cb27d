import { useState } from 'react';
import { SearchField } from '../../components/explore/SearchField';
import { ScreenLayout } from '../../components/ScreenLayout';
import { addRecentSearch } from '../../hooks/discovery/useExplore';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { ExploreOverview } from './ExploreOverview';
import { SearchResults } from './SearchResults';

export function ExploreScreen() {
  const [typedText, setTypedText] = useState('');
  const text = typedText.trim();
  const settledText = useDebouncedValue(text, 250);

  function saveSearch() {
    if (text) addRecentSearch(text);
  }

  return (
    <ScreenLayout
      header={<SearchField value={typedText} onChangeText={setTypedText} onSubmit={saveSearch} />}
    >
      {text && settledText ? (
        <SearchResults text={settledText} onOpenResult={saveSearch} />
      ) : (
        <ExploreOverview onSearch={setTypedText} />
      )}
    </ScreenLayout>
  );
}
