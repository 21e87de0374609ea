import type { ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'

import { Dialog, type DialogOptions } from './dialog'
import { FormTextField } from './form-text-field'
import type { TextFieldProps } from './text-field'

export interface PromptOptions
  extends
    DialogOptions,
    Pick<TextFieldProps, 'label' | 'placeholder' | 'keyboardType' | 'maxLength' | 'multiline'> {
  initialValue?: string
  isEmptyAllowed?: boolean
  /** Returns the error message for the trimmed text, or undefined if it is valid. */
  validate?: (text: string) => string | undefined
  /** Saves the trimmed text. An error message as the result keeps the dialog and its text. */
  onSubmit?: (text: string) => Promise<string | undefined>
}

interface PromptDialogProps extends PromptOptions {
  onClose: (text: string | null) => void
}

export function PromptDialog({
  label,
  placeholder,
  keyboardType,
  maxLength,
  multiline,
  initialValue = '',
  isEmptyAllowed = false,
  validate,
  onSubmit,
  onClose,
  ...dialogOptions
}: PromptDialogProps): ReactElement {
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { text: initialValue },
  })
  const text = useWatch({ control, name: 'text' }).trim()
  const canSubmit = isEmptyAllowed || text !== ''

  const submitForm = handleSubmit(async () => {
    const message = validate?.(text) ?? (await onSubmit?.(text))
    if (message === undefined) onClose(text)
    else setError('text', { message })
  })

  function submitText(): void {
    if (canSubmit && !formState.isSubmitting) void submitForm()
  }

  return (
    <Dialog
      {...dialogOptions}
      isConfirmDisabled={!canSubmit}
      isSubmitting={formState.isSubmitting}
      onCancel={() => onClose(null)}
      onConfirm={submitText}
    >
      <FormTextField
        autoFocus
        control={control}
        keyboardType={keyboardType}
        label={label}
        maxLength={maxLength}
        multiline={multiline}
        name="text"
        onSubmitEditing={submitText}
        placeholder={placeholder}
        selectTextOnFocus={!multiline}
      />
    </Dialog>
  )
}
