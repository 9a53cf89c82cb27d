import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '../../../functions/common/time';
import { Button } from '../../components/Button';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useCurrentTime } from '../../hooks/time';
import { findDetailErrors } from '../../utils/publishing/detailErrors';
import { DetailsForm } from './DetailsForm';
import { DraftThumbnail } from './DraftThumbnail';

export function DetailsStep({ editor }) {
  const navigation = useNavigation();
  const now = useCurrentTime(MINUTE_MS);
  const { draft } = editor;
  const photos = draft.files[0].mediaType === 'image' ? draft.files : [];
  const altTexts = photos.map(({ altText = '' }) => altText);
  const errors = findDetailErrors(draft.details, altTexts, now);

  function publishDraft() {
    editor.queueDraft();
    navigation.replace('Upload', { postId: draft.id });
  }

  const publishButton = (
    <Button
      label={draft.details.scheduledAt ? 'Schedule' : 'Publish'}
      isDisabled={Object.keys(errors).length > 0}
      onPress={publishDraft}
    />
  );
  return (
    <ScreenLayout title="Details" isScrollable footer={publishButton}>
      <DetailsForm
        details={draft.details}
        altTexts={altTexts}
        errors={errors}
        now={now}
        renderThumbnail={(index) => (
          <DraftThumbnail draft={{ ...draft, files: draft.files.slice(index) }} />
        )}
        onChange={editor.updateDetails}
        onChangeAltText={(index, altText) => editor.updateFile(photos[index].id, { altText })}
      />
    </ScreenLayout>
  );
}
