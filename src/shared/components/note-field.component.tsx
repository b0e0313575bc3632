import { MAX_NOTE_LENGTH, noteSchema } from '@vanround/contract';
import { useTranslation } from 'react-i18next';
import { TextField } from './text-field.component';

interface NoteFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function isNoteValid(text: string): boolean {
  return noteSchema.safeParse(text).success;
}

/** Has no `maxLength`, which would silently cut off pasted or dictated text. */
export function NoteField(props: NoteFieldProps) {
  const { t } = useTranslation();
  const lengths = { length: props.value.trim().length, max: MAX_NOTE_LENGTH };
  return (
    <TextField
      {...props}
      multiline
      hint={lengths.length > 0 ? t('common.noteLength', lengths) : undefined}
      error={
        isNoteValid(props.value) ? undefined : t('common.noteTooLong', lengths)
      }
    />
  );
}
