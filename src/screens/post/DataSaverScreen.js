import CirclePause from 'lucide-react-native/icons/circle-pause';
import Wifi from 'lucide-react-native/icons/wifi';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { QueryView } from '../../components/QueryView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { usePreferences, useSavePreferences } from '../../hooks/usePreferences';

export function DataSaverScreen() {
  const query = usePreferences('data');
  const saveMutation = useSavePreferences('data');

  return (
    <ScreenLayout title="Data saver" isScrollable>
      <QueryView query={query} skeleton={<CardsSkeleton heights={[80, 80]} />}>
        {(preferences) => (
          <Section title="Use less data">
            <SwitchRow
              icon={CirclePause}
              title="Don’t autoplay"
              subtitle="A video downloads only after you tap it."
              value={Boolean(preferences?.isAutoplayOff)}
              onChange={(isAutoplayOff) => saveMutation.mutate({ isAutoplayOff })}
            />
            <SwitchRow
              icon={Wifi}
              title="Upload on Wi-Fi only"
              subtitle="Your posts wait, and continue when you’re on Wi-Fi."
              value={Boolean(preferences?.isUploadWifiOnly)}
              onChange={(isUploadWifiOnly) => saveMutation.mutate({ isUploadWifiOnly })}
            />
          </Section>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
