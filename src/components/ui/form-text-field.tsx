import type { ReactElement } from 'react'
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form'

import { TextField, type TextFieldProps } from './text-field'

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> &
  Pick<
    UseControllerProps<Values, FieldPathByValue<Values, string>, Output>,
    'control' | 'name' | 'rules'
  >

/** A `TextField` bound to the react-hook-form field `name`. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  rules,
  error,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { onBlur, onChange, ref, value },
    fieldState,
  } = useController({ control, name, rules })
  return (
    <TextField
      {...fieldProps}
      error={error ?? fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={onChange}
      ref={ref}
      value={value}
    />
  )
}
