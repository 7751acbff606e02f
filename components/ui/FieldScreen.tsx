import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { toastStore } from '@/lib/stores/toastStore';
import { useAppStore } from '@/lib/stores/useAppStore';

import { Button } from './Button';
import { playSuccessHaptic, playWarningHaptic } from './haptics';
import { navigateBack } from './navigation';
import { Screen } from './Screen';
import { TextField } from './TextField';

/** The outcome of checking the typed text: an error message, or the way to save it. */
export type FieldValidation = { error: string } | { error?: undefined; save(): void };

interface FieldScreenProps extends Pick<TextInputProps, 'inputMode'> {
  title: string;
  label: string;
  unit?: string;
  initialText: string;
  getHint(text: string): string;
  validateText(text: string): FieldValidation;
}

/** Edits one value. The field is at the top of the screen, where no keyboard reaches. */
export function FieldScreen({
  title,
  initialText,
  getHint,
  validateText,
  ...fieldProps
}: FieldScreenProps): ReactElement {
  const { t } = useTranslation('saved');
  const showToast = useAppStore(toastStore, (state) => state.showToast);
  const [text, setText] = useState(initialText);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const isSavedRef = useRef(false);
  const validation = validateText(text);

  function submitText(): void {
    if (isSavedRef.current) return;
    if (validation.error !== undefined) {
      setIsErrorVisible(true);
      playWarningHaptic();
      return;
    }
    isSavedRef.current = true;
    validation.save();
    playSuccessHaptic();
    navigateBack();
  }

  // Unmounting covers the back button, the swipe gesture and Android's system back alike.
  const offerUnsavedText = useEffectEvent(() => {
    if (isSavedRef.current || text === initialText || validation.error !== undefined) return;
    showToast({
      message: t('field.unsaved', { text: text.trim() }),
      action: { label: t('field.save'), onPress: validation.save },
    });
  });
  useEffect(() => () => offerUnsavedText(), []);

  return (
    <Screen title={title} actions={<Button label={t('field.save')} onPress={submitText} />}>
      <TextField
        {...fieldProps}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        value={text}
        hint={getHint(text)}
        error={isErrorVisible ? validation.error : null}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </Screen>
  );
}
