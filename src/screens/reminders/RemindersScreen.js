import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { RowCardSegment } from '../../components/common/Card.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Pill } from '../../components/common/Pill.js';
import { Screen } from '../../components/common/Screen.js';
import { TabHeader } from '../../components/common/ScreenHeader.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { QueryFallback, StateView } from '../../components/common/StateView.js';
import { useToday } from '../../context/ServiceContext.js';
import { groupReminders } from '../../services/reminders/reminders.js';
import { SPACING } from '../../styles/tokens.js';
import { AlertsOffNotice } from './AlertsOffNotice.js';
import { DueReminderCard } from './DueReminderCard.js';
import { ReminderMenu } from './ReminderMenu.js';
import { useReminders } from './reminderQueries.js';
import { ReminderRow } from './ReminderRow.js';
import { useReminderActions } from './useReminderActions.js';

function ReminderList({ reminders }) {
  const { t } = useTranslation('reminders');
  const actions = useReminderActions();
  // The reminder outlasts isVisible, since the sheet shows it while fading out.
  const [menu, setMenu] = useState(null);
  const openMenu = (reminder) => setMenu({ reminder, isVisible: true });
  const sections = Object.entries(groupReminders(reminders, useToday()))
    .map(([key, data]) => ({ key, data }))
    .filter(({ data }) => data.length > 0);

  function renderSectionHeader({ section }) {
    return (
      <View style={styles.sectionHeader}>
        <SectionHeader title={t(`groups.${section.key}`)}>
          {section.key === 'overdue' && <Pill tone="error" label={String(section.data.length)} />}
        </SectionHeader>
      </View>
    );
  }

  function renderItem({ item: reminder, index, section }) {
    if (section.key === 'overdue' || section.key === 'due') {
      return (
        <View style={index > 0 && styles.followingCard}>
          <DueReminderCard reminder={reminder} actions={actions} onOpenMenu={openMenu} />
        </View>
      );
    }
    return (
      <RowCardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
        <ReminderRow reminder={reminder} onPress={() => actions.openDetail(reminder)} onOpenMenu={openMenu} />
      </RowCardSegment>
    );
  }

  return (
    <>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        ListHeaderComponent={AlertsOffNotice}
        renderSectionHeader={renderSectionHeader}
        renderItem={renderItem}
        contentContainerStyle={styles.list}
      />
      {menu && (
        <ReminderMenu {...menu} actions={actions} onClose={() => setMenu({ ...menu, isVisible: false })} />
      )}
    </>
  );
}

export function RemindersScreen({ navigation }) {
  const { t } = useTranslation('reminders');
  const query = useReminders();
  const reminders = query.data;
  const hasReminders = reminders?.length > 0;
  const openTaskForm = () => navigation.navigate('TaskForm', {});

  const header = (
    <TabHeader title={t('title')}>
      {hasReminders && <IconButton icon="plus" label={t('actions.addTask')} onPress={openTaskForm} />}
    </TabHeader>
  );
  return (
    <Screen header={header} isScrollable={!hasReminders}>
      {!reminders && <QueryFallback query={query} />}
      {reminders?.length === 0 && (
        <StateView icon="bell-check-outline" title={t('empty.title')} message={t('empty.message')}>
          <Button icon="plus" label={t('actions.addTask')} onPress={openTaskForm} />
        </StateView>
      )}
      {hasReminders && <ReminderList reminders={reminders} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.large },
  sectionHeader: { paddingTop: SPACING.small, paddingBottom: SPACING.gap },
  followingCard: { marginTop: SPACING.gap },
});
