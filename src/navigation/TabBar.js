import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/common/Icon.js';
import { StyledText } from '../components/common/StyledText.js';
import { Touchable } from '../components/common/Touchable.js';
import { usePalette } from '../context/PaletteContext.js';
import { useOverdueCount } from '../screens/reminders/useOverdueCount.js';
import { RADII, SPACING } from '../styles/tokens.js';

const TAB_ICONS = { Home: 'home-variant', Ask: 'message-text', Reminders: 'bell', Settings: 'cog' };
const MAX_LABEL_SCALE = 1.2;
const MAX_BADGE_COUNT = 99;

function TabButton({ name, isSelected, overdueCount, onPress }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const title = t(`tabs.${name}`);
  const color = isSelected ? 'textAccent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      label={overdueCount > 0 ? t('tabs.overdueLabel', { tab: title, overdueCount }) : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[styles.indicator, { backgroundColor: isSelected ? palette.accentTint : palette.surface }]}
      >
        <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} />
        {overdueCount > 0 && (
          <View style={[styles.badge, { backgroundColor: palette.errorFill, borderColor: palette.surface }]}>
            <StyledText variant="pill" color="onAccent" language="en" allowFontScaling={false}>
              {Math.min(overdueCount, MAX_BADGE_COUNT)}
            </StyledText>
          </View>
        )}
      </View>
      <StyledText variant="pill" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {title}
      </StyledText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const palette = usePalette();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const overdueCount = useOverdueCount();

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        { backgroundColor: palette.surface, borderColor: palette.outline, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          overdueCount={route.name === 'Reminders' ? overdueCount : 0}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.small, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: SPACING.small },
  indicator: {
    width: 58,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  badge: {
    position: 'absolute',
    top: -5,
    start: 30,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: SPACING.tiny,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
