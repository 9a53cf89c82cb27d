import Accessibility from 'lucide-react-native/icons/accessibility';
import { useState } from 'react';
import { MAX_ALT_TEXT_LENGTH } from '../../../functions/common/postKinds';
import { ListRow } from '../ListRow';
import { ThumbnailField } from './ThumbnailField';

/** One field for each of `altTexts`, behind a row until the user asks for them. */
export function AltTextFields({ altTexts, renderThumbnail, onChange }) {
  const [isOpen, setIsOpen] = useState(altTexts.some(Boolean));
  if (!isOpen) {
    return (
      <ListRow
        icon={Accessibility}
        tone="neutral"
        title="Add alt text"
        subtitle="Describe your photos for people who use screen readers"
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return altTexts.map((altText, index) => (
    <ThumbnailField
      key={index}
      label={altTexts.length > 1 ? `Alt text for photo ${index + 1}` : 'Alt text'}
      placeholder="What does this photo show?"
      value={altText}
      onChangeText={(text) => onChange(index, text)}
      limit={MAX_ALT_TEXT_LENGTH}
      thumbnail={renderThumbnail(index)}
    />
  ));
}
