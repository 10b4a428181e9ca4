import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MAX_QUESTION_LENGTH } from '../../services/answers/answerQuestion.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { IconButton } from '../common/IconButton.js';
import { InputBox } from '../common/InputBox.js';
import { StyledText } from '../common/StyledText.js';
import { isolateText } from './isolateText.js';

const COUNTER_START_LENGTH = 400;

/** The question field. Text over the limit is kept and explained, where maxLength would cut a paste silently. */
export function Composer({ placeholder, isBusy, onSend }) {
  const { t } = useTranslation('ask');
  const [draft, setDraft] = useState('');
  const length = [...draft.trim()].length;
  const isTooLong = length > MAX_QUESTION_LENGTH;
  const canSend = length > 0 && !isTooLong && !isBusy;

  function sendDraft() {
    if (!canSend) return;
    setDraft('');
    Keyboard.dismiss();
    onSend(draft.trim());
  }

  return (
    <View style={styles.composer}>
      {length >= COUNTER_START_LENGTH && (
        <StyledText
          role={isTooLong ? 'alert' : undefined}
          variant="caption"
          color={isTooLong ? 'statusError' : 'textSecondary'}
        >
          {t(isTooLong ? 'composer.tooLong' : 'composer.length', { length, maxLength: MAX_QUESTION_LENGTH })}
        </StyledText>
      )}
      <View style={styles.row}>
        <InputBox
          label={t('composer.label')}
          placeholder={isolateText(placeholder)}
          value={draft}
          hasError={isTooLong}
          // Autocorrection rewrites error codes.
          autoCorrect={false}
          enterKeyHint="send"
          onChangeText={setDraft}
          onSubmitEditing={sendDraft}
          boxStyle={styles.field}
        />
        <IconButton
          icon="arrow-up"
          variant="filled"
          label={t('composer.send')}
          isDisabled={!canSend}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACING.tiny, paddingHorizontal: SPACING.screen },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  field: { flex: 1 },
  sendButton: { width: SIZES.field, height: SIZES.field, borderRadius: RADII.field },
});
