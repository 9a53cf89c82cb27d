import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MINUTE_MS } from '../../../functions/common/time';
import { Button } from '../../components/Button';
import { PostThumbnail } from '../../components/publishing/PostThumbnail';
import { ScreenLayout } from '../../components/ScreenLayout';
import { showToast } from '../../hooks/overlays';
import { useUpdateScheduledPost } from '../../hooks/publishing/useUpdateScheduledPost';
import { useCurrentTime } from '../../hooks/time';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { findDetailErrors } from '../../utils/publishing/detailErrors';
import { DetailsForm } from './DetailsForm';

export function ScheduledPostForm({ post, savedDetails }) {
  const navigation = useNavigation();
  const now = useCurrentTime(MINUTE_MS);
  const updatePost = useUpdateScheduledPost();
  const [detailEdits, setDetailEdits] = useState({});
  const [altTextEdits, setAltTextEdits] = useState({});
  const allowLeaving = useDiscardConfirmation(
    Object.keys({ ...detailEdits, ...altTextEdits }).length > 0,
  );

  const details = { ...savedDetails, ...detailEdits };
  const altTexts = post.media
    .filter(({ type }) => type === 'image')
    .map(({ altText = '' }, index) => altTextEdits[index] ?? altText);
  const errors = findDetailErrors(details, altTexts, now);

  function leaveAfterSave() {
    showToast(details.scheduledAt ? 'Changes saved.' : 'Your post is live.');
    allowLeaving();
    navigation.goBack();
  }

  const saveButton = (
    <Button
      label={details.scheduledAt ? 'Save changes' : 'Publish now'}
      isDisabled={Object.keys(errors).length > 0}
      isLoading={updatePost.isPending}
      onPress={() =>
        updatePost.mutate({ postId: post.id, details, altTexts }, { onSuccess: leaveAfterSave })
      }
    />
  );
  return (
    <ScreenLayout title="Scheduled post" isScrollable footer={saveButton}>
      <DetailsForm
        details={details}
        altTexts={altTexts}
        errors={errors}
        now={now}
        renderThumbnail={(index) => <PostThumbnail post={post} mediaIndex={index} />}
        onChange={(fields) => setDetailEdits({ ...detailEdits, ...fields })}
        onChangeAltText={(index, altText) => setAltTextEdits({ ...altTextEdits, [index]: altText })}
      />
    </ScreenLayout>
  );
}
