import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { extractHashtags } from '../../../functions/common/hashtags';
import { MAX_CAPTION_LENGTH, MAX_HASHTAG_COUNT } from '../../../functions/common/limits';
import { Button } from '../../components/Button';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TextField } from '../../components/TextField';
import { useUpdatePost } from '../../hooks/playback/postMutations';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

export function EditCaptionForm({ post }) {
  const navigation = useNavigation();
  const [caption, setCaption] = useState(post.caption);
  const updateMutation = useUpdatePost();
  const isChanged = caption.trim() !== post.caption;
  const allowLeaving = useDiscardConfirmation(isChanged);
  const hasTooManyHashtags = extractHashtags(caption).length > MAX_HASHTAG_COUNT;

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
          isDisabled={!isChanged || hasTooManyHashtags || caption.length > MAX_CAPTION_LENGTH}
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
        error={hasTooManyHashtags ? `Use at most ${MAX_HASHTAG_COUNT} hashtags.` : undefined}
      />
    </ScreenLayout>
  );
}
