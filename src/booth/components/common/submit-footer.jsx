import { ErrorBanner } from './banner.jsx'
import { Button } from './button.jsx'

/** A form's main button, under the refusal of its last attempt. Both stay visible above the keyboard. */
export function SubmitFooter ({ error, ...buttonProps }) {
  return (
    <>
      <ErrorBanner error={error} />
      <Button variant='primary' size='large' {...buttonProps} />
    </>
  )
}
