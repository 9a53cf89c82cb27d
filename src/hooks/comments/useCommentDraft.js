import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { MAX_COMMENT_LENGTH } from '../../../functions/common/limits';
import { enqueueAction } from '../../stores/offlineQueueStore';
import { showErrorToast } from '../../stores/overlayStore';
import { useDiscardConfirmation } from '../useDiscardConfirmation';

export function useCommentDraft(postId) {
  const [text, setText] = useState('');
  const trimmedText = text.trim();
  useDiscardConfirmation(trimmedText !== '');

  function sendDraft() {
    try {
      enqueueAction({ id: randomUUID(), type: 'comment', postId, text: trimmedText });
      setText('');
    } catch (error) {
      showErrorToast(error);
    }
  }

  const isValid = trimmedText !== '' && text.length <= MAX_COMMENT_LENGTH;
  return { text, setText, isValid, sendDraft };
}
