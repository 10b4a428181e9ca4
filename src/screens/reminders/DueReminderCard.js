import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProductIcon } from '../../components/cards/ProductIcon.js';
import { Card } from '../../components/common/Card.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Pill } from '../../components/common/Pill.js';
import { useToday } from '../../context/ServiceContext.js';
import { SPACING } from '../../styles/tokens.js';
import { ReminderButtons } from './ReminderButtons.js';
import { describeState, formatReminderTitle } from './reminderLabels.js';
import { RowWithMenuButton } from './ReminderMenu.js';

/** A reminder that is due or overdue, with its actions. */
export function DueReminderCard({ reminder, actions, onOpenMenu }) {
  const { t } = useTranslation('reminders');
  const today = useToday();
  const pill = describeState(t, reminder, today);
  const { productName } = reminder;

  return (
    <Card style={styles.card}>
      <RowWithMenuButton reminder={reminder} onOpenMenu={onOpenMenu}>
        <ListRow
          leading={<ProductIcon product={{ name: productName }} tone={pill.tone} />}
          title={formatReminderTitle(t, reminder, today)}
          subtitle={productName}
          badge={<Pill {...pill} />}
          onPress={() => actions.openDetail(reminder)}
        />
      </RowWithMenuButton>
      <ReminderButtons reminder={reminder} actions={actions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.tiny, paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
});
