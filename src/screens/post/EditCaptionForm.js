import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MAX_CAPTION_LENGTH } from '../../../functions/common/limits';
import { Button } from '../../components/Button';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TextField } from '../../components/TextField';
import { useUpdatePost } from '../../hooks/playback/postMutations';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { findCaptionError } from '../../utils/publishing/detailErrors';

export function EditCaptionForm({ post }) {
  const navigation = useNavigation();
  const [caption, setCaption] = useState(post.caption);
  const updateMutation = useUpdatePost();
  const isChanged = caption.trim() !== post.caption;
  const allowLeaving = useDiscardConfirmation(isChanged);
  const captionError = findCaptionError(caption);

  function leaveScreen() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <ScreenLayout
      title="Edit caption"
      isScrollable
      footer={
        <Button
          label="Save"
          isLoading={updateMutation.isPending}
          isDisabled={!isChanged || Boolean(captionError)}
          onPress={() =>
            updateMutation.mutate({ postId: post.id, caption }, { onSuccess: leaveScreen })
          }
        />
      }
    >
      <TextField
        label="Caption"
        value={caption}
        onChangeText={setCaption}
        multiline
        autoFocus
        limit={MAX_CAPTION_LENGTH}
        hint="Captions are public, even on exclusive posts."
        error={captionError}
      />
    </ScreenLayout>
  );
}
