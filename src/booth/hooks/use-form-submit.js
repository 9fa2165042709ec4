import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'

import { useAsyncAction } from './use-async-action.js'

/**
 * A form whose valid values go to onSubmit. Returns `{ form, submitForm, isPending, error }`, where form is
 * react-hook-form's and error is the rejection of onSubmit, to be shown beside the input that it keeps.
 */
export function useFormSubmit ({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues })
  const [runSubmit, { isPending, error }] = useAsyncAction(onSubmit, { hasInlineError: true })
  return { form, submitForm: form.handleSubmit(runSubmit), isPending, error }
}
