import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../styles/tokens.js';
import { IconButton } from './IconButton.js';
import { StyledText } from './StyledText.js';

/** The large title of a tab. `children` stand at its end. */
export function TabHeader({ title, children }) {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <StyledText role="heading" variant="title" maxFontSizeMultiplier={1.4} style={styles.tabTitle}>
        {title}
      </StyledText>
      {children}
    </View>
  );
}

/** The header of a pushed screen. A form passes `hasCloseIcon`. `children` stand at its end. */
export function StackHeader({ title, subtitle, hasCloseIcon, onBack, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={hasCloseIcon ? 'close' : 'chevron-left'}
        label={t(hasCloseIcon ? 'actions.close' : 'actions.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.stackTitles}>
        {title && (
          <StyledText role="heading" variant="section" numberOfLines={subtitle ? 1 : 2}>
            {title}
          </StyledText>
        )}
        {subtitle && (
          <StyledText variant="label" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </StyledText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.small,
    minHeight: SIZES.tile + 2 * SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
  },
  tabHeader: { flexWrap: 'wrap', justifyContent: 'space-between' },
  tabTitle: { flexShrink: 1 },
  stackTitles: { flex: 1, marginStart: SPACING.tiny },
});
