import { AppText } from '../../components/AppText';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { QueryView } from '../../components/QueryView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { usePreferences } from '../../hooks/usePreferences';
import { sizes } from '../../theme';
import { HiddenWordsEditor } from './HiddenWordsEditor';

export function HiddenWordsScreen() {
  const preferencesQuery = usePreferences('safety');

  return (
    <ScreenLayout title="Hidden words" isScrollable>
      <AppText color="textMuted">
        Comments on your posts and chat in your rooms are hidden when they contain one of these. The
        writer isn’t told.
      </AppText>
      <QueryView
        query={preferencesQuery}
        skeleton={<CardsSkeleton heights={[sizes.control, 148]} />}
      >
        {(preferences) => <HiddenWordsEditor savedText={preferences?.hiddenWords ?? ''} />}
      </QueryView>
    </ScreenLayout>
  );
}
