import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { describeError } from '../../locales/formatters.js';
import { SPACING } from '../../styles/tokens.js';
import { Button } from './Button.js';
import { IconHalo } from './IconHalo.js';
import { StyledText } from './StyledText.js';

/** An empty, error or result state: an `illustration` or `icon`, two texts, and buttons as `children`. */
export function StateView({ illustration, icon, tone, title, message, children }) {
  return (
    <View style={styles.state}>
      <View style={styles.picture}>{illustration ?? <IconHalo icon={icon} tone={tone} />}</View>
      <StyledText role="heading" variant="headline" isCentered>
        {title}
      </StyledText>
      {message && (
        <StyledText color="textSecondary" isCentered style={styles.message}>
          {message}
        </StyledText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingView() {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={usePalette().accentFill} />
    </View>
  );
}

/** The loading or error state of a useServiceQuery result that has no data yet. */
export function QueryFallback({ query }) {
  const { t } = useTranslation();
  if (!query.isError) return <LoadingView />;
  return (
    <StateView
      icon="alert-circle-outline"
      tone="error"
      title={t('loadFailedTitle')}
      message={describeError(query.error)}
    >
      <Button label={t('actions.retry')} icon="refresh" onPress={query.refetch} />
    </StateView>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: SPACING.small, paddingVertical: SPACING.screen },
  picture: { alignItems: 'center', marginBottom: SPACING.gap },
  message: { paddingHorizontal: SPACING.gap },
  actions: { gap: SPACING.gap, marginTop: SPACING.card },
});
