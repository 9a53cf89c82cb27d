import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TextField } from '../../components/TextField';
import { showToast } from '../../hooks/overlays';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

/**
 * A screen that submits one required text and closes. `children` follow the field.
 * @param {(text: string) => object} props.createVariables Returns the argument of `mutation.mutate`.
 */
export function ExplanationForm({
  title,
  fieldProps,
  buttonProps,
  mutation,
  createVariables,
  successMessage,
  children,
}) {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  const allowLeaving = useDiscardConfirmation(hasText);

  function submitText() {
    mutation.mutate(createVariables(text), {
      onSuccess() {
        showToast(successMessage);
        allowLeaving();
        navigation.goBack();
      },
    });
  }

  return (
    <ScreenLayout
      title={title}
      isScrollable
      footer={
        <Button
          {...buttonProps}
          isDisabled={!hasText || text.length > fieldProps.limit}
          isLoading={mutation.isPending}
          onPress={submitText}
        />
      }
    >
      <TextField {...fieldProps} multiline value={text} onChangeText={setText} />
      {children}
    </ScreenLayout>
  );
}
