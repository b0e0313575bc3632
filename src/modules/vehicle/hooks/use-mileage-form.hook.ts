import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useSaveAction } from '../../../shared/hooks/use-save-action.hook';
import {
  evaluateMileageInput,
  type MileageLimits,
} from '../utils/mileage-input.util';

interface MileageFormOptions {
  text: string;
  onChangeText(text: string): void;
  limits: MileageLimits;
  /** Stores the form. `km` is null for an empty field. */
  save(km: number | null): Promise<void>;
}

/** A form with one mileage field: validation, the confirmation of a large increase, and saving. */
export function useMileageForm({
  text,
  onChangeText,
  limits,
  save,
}: MileageFormOptions) {
  const inputRef = useRef<TextInput>(null);
  // Every prefix of a valid mileage is too low, so the error waits for a blur or a submit.
  const [validatedText, setValidatedText] = useState(text);
  const [kmToConfirm, setKmToConfirm] = useState<number | null>(null);
  const [saveForm, isSaving] = useSaveAction(save);
  const input = evaluateMileageInput(text, limits);

  function submitForm(): void {
    setValidatedText(text);
    if (input.status === 'refused') {
      inputRef.current?.focus();
      return;
    }
    Keyboard.dismiss();
    if (input.status === 'valid' && input.needsConfirmation) {
      setKmToConfirm(input.km);
    } else {
      saveForm(input.status === 'valid' ? input.km : null);
    }
  }

  return {
    inputRef,
    text,
    onChangeText,
    limits,
    input,
    isErrorVisible: validatedText === text,
    validateField: () => setValidatedText(text),
    kmToConfirm,
    cancelConfirmation: () => setKmToConfirm(null),
    confirmMileage() {
      setKmToConfirm(null);
      saveForm(kmToConfirm);
    },
    isSaving,
    submitForm,
  };
}

export type MileageForm = ReturnType<typeof useMileageForm>;
