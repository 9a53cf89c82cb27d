import Camera from 'lucide-react-native/icons/camera';
import Shapes from 'lucide-react-native/icons/shapes';
import Type from 'lucide-react-native/icons/type';
import { Linking } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { showErrorToast } from '../../hooks/overlays';

const CC_BY = { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };
const CC0 = { name: 'CC0', url: 'https://creativecommons.org/publicdomain/zero/1.0/' };

// Mirrors assets/welcome/CREDITS.md.
const PHOTO_CREDITS = [
  {
    author: 'Aitzol Berasategi',
    works: 'Autumn ridge, forest stream, mountain trail, summit sunset, two dogs',
    license: CC_BY,
  },
  { author: 'Trevor “Freespace”', works: 'Fig bowl, paint brushes', license: CC_BY },
  { author: 'Jakub Mede', works: 'Drum room', license: CC_BY },
  { author: 'Clemens Engelhardt', works: 'Dandelion', license: CC0 },
  { author: 'Rachel Michetti', works: 'Espresso', license: CC0 },
  { author: 'Stefan van der Walt', works: 'Cat', license: CC0 },
  { author: 'NASA', works: 'Deep field', license: { name: 'Public domain' } },
];

export function CreditsScreen() {
  return (
    <ScreenLayout title="Credits" isScrollable>
      <AppText color="textMuted">
        The photos on the welcome screen were cropped, resized and recompressed. Tap one to read its
        license.
      </AppText>
      <Section title="Photos">
        {PHOTO_CREDITS.map(({ author, works, license }) => (
          <ListRow
            key={author}
            icon={Camera}
            title={author}
            subtitle={`${works} · ${license.name}`}
            onPress={license.url && (() => Linking.openURL(license.url).catch(showErrorToast))}
          />
        ))}
      </Section>
      <Section title="Type and icons">
        <ListRow
          icon={Type}
          title="Quicksand"
          subtitle="The Quicksand Project Authors · SIL Open Font License 1.1"
        />
        <ListRow
          icon={Shapes}
          title="Lucide"
          subtitle="Lucide Icons and Contributors · ISC License"
        />
      </Section>
    </ScreenLayout>
  );
}
