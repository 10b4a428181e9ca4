import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Icon } from '../../components/common/Icon.js';
import { StateView } from '../../components/common/StateView.js';
import { StyledText } from '../../components/common/StyledText.js';
import { SIZES, SPACING } from '../../styles/tokens.js';
import { EmptyHomeIllustration } from './EmptyHomeIllustration.js';

export function EmptyHome() {
  const { t } = useTranslation('products');
  const navigation = useNavigation();
  return (
    <StateView
      illustration={<EmptyHomeIllustration />}
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
    >
      <Button label={t('addProduct')} icon="plus" onPress={() => navigation.navigate('ProductForm')} />
      <Button label={t('home.restore')} variant="secondary" onPress={() => navigation.navigate('Restore')} />
      <View style={styles.privacyNote}>
        <Icon name="shield-check" color="textSecondary" size={SIZES.smallIcon} />
        <StyledText variant="caption" color="textSecondary" style={styles.privacyText}>
          {t('home.noAccount')}
        </StyledText>
      </View>
    </StateView>
  );
}

const styles = StyleSheet.create({
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: SPACING.tiny,
  },
  privacyText: { flexShrink: 1 },
});
