import { useTranslation } from 'react-i18next'

import { FormField } from '#booth/components/common/form-field.jsx'

/** The artist and title of a form from useForm. The return key moves to the title, and then calls onSubmit. */
export function AlbumNameFields ({ form: { control, setFocus }, autoFocus = false, titleHintText, onSubmit }) {
  const { t } = useTranslation()
  // react-native-web reads blurOnSubmit instead of submitBehavior.
  const fieldProps = { control, autoCapitalize: 'words', autoCorrect: false, submitBehavior: 'submit', blurOnSubmit: false }

  return (
    <>
      <FormField
        {...fieldProps}
        name='artist'
        label={t('add.typeIn.artist')}
        autoFocus={autoFocus}
        enterKeyHint='next'
        onSubmitEditing={() => setFocus('title')}
      />
      <FormField
        {...fieldProps}
        name='title'
        label={t('add.typeIn.albumTitle')}
        hintText={titleHintText}
        enterKeyHint='done'
        onSubmitEditing={() => onSubmit()}
      />
    </>
  )
}
