import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/common/ListRow.js';
import { Pill } from '../../components/common/Pill.js';
import { StyledText } from '../../components/common/StyledText.js';
import { usePalette } from '../../context/PaletteContext.js';
import { useToday } from '../../context/ServiceContext.js';
import { formatDate, joinDetails } from '../../locales/formatters.js';
import { isOpenState } from '../../services/reminders/schedule.js';
import { TONES } from '../../styles/palettes.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { describeState, formatReminderTitle, isYearNeeded } from './reminderLabels.js';
import { RowWithMenuButton } from './ReminderMenu.js';

function DateTile({ date, tone }) {
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: usePalette()[tint] }]}>
      <StyledText variant="section" color={color} style={styles.day}>
        {formatDate(date, 'd')}
      </StyledText>
      <StyledText variant="pill" color={color} style={styles.month}>
        {formatDate(date, 'MMM')}
      </StyledText>
    </View>
  );
}

/** A reminder that needs no action today. */
export function ReminderRow({ reminder, onPress, onOpenMenu }) {
  const { t } = useTranslation('reminders');
  const today = useToday();
  const { state, dueDate, productName } = reminder;
  const isOpen = isOpenState(state);
  const pill = isOpen ? describeState(t, reminder, today) : null;

  return (
    <RowWithMenuButton reminder={reminder} onOpenMenu={onOpenMenu}>
      <ListRow
        leading={<DateTile date={dueDate} tone={isOpen ? 'accent' : 'neutral'} />}
        title={formatReminderTitle(t, reminder, today)}
        subtitle={joinDetails(productName, isYearNeeded(dueDate, today) && formatDate(dueDate, 'yyyy'))}
        badge={pill && <Pill {...pill} />}
        trailing={null}
        onPress={onPress}
      />
    </RowWithMenuButton>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.tile,
    minHeight: SIZES.tile,
    padding: SPACING.tiny,
    borderRadius: RADII.tile,
  },
  day: { marginBottom: -SPACING.tiny },
  month: { textTransform: 'uppercase' },
});
