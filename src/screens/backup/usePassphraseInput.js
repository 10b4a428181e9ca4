import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton.js';

/** Returns the props of a passphrase input, and the button that shows or hides what was typed. */
export function usePassphraseInput() {
  const { t } = useTranslation('backup');
  const [isVisible, setIsVisible] = useState(false);
  return {
    inputProps: {
      secureTextEntry: !isVisible,
      autoCapitalize: 'none',
      autoCorrect: false,
      spellCheck: false,
    },
    visibilityButton: (
      <IconButton
        icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
        label={t(isVisible ? 'passphrase.hide' : 'passphrase.show')}
        variant="plain"
        onPress={() => setIsVisible(!isVisible)}
      />
    ),
  };
}
