import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import appIcon from '../../assets/icon.png';
import { getTileShape } from '../../components/common/IconTile.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Notice } from '../../components/common/Notice.js';
import { Pill } from '../../components/common/Pill.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { Sheet } from '../../components/common/Sheet.js';
import { StyledText } from '../../components/common/StyledText.js';
import { SPACING } from '../../styles/tokens.js';
import licences from './licences.json';
import { RowCardList } from './RowCardList.js';

const APP_ICON_SIZE = 88;

// The left-to-right mark keeps a scope's "@" before the name in a right-to-left layout.
const formatPackageName = (name) => `\u200E${name}`;

function AboutHeader() {
  const { t } = useTranslation('settings');
  return (
    <>
      <View style={styles.identity}>
        <Image source={appIcon} accessibilityLabel="" style={getTileShape(APP_ICON_SIZE)} />
        <StyledText role="heading" variant="headline" language="en">
          Dogear
        </StyledText>
        <Pill label={t('about.version', { version: Constants.expoConfig?.version })} />
        <StyledText color="textSecondary" isCentered>
          {t('about.tagline')}
        </StyledText>
      </View>
      <Notice icon="text-recognition" message={t('about.attribution')} />
      <SectionHeader title={t('about.licences')} />
    </>
  );
}

function LicenceText({ licence, textIndex }) {
  const { t } = useTranslation('settings');
  if (textIndex === null)
    return <StyledText color="textSecondary">{t('about.licenceName', { licence })}</StyledText>;
  return (
    <StyledText tabIndex={0} variant="caption" color="textSecondary" language="en">
      {licences.texts[textIndex]}
    </StyledText>
  );
}

export function AboutScreen() {
  const { t } = useTranslation('settings');
  // The entry stays selected after closing, so that the sheet keeps its text while it fades out.
  const [selectedEntry, setSelectedEntry] = useState(licences.packages[0]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function showLicence(entry) {
    setSelectedEntry(entry);
    setIsSheetVisible(true);
  }

  return (
    <Screen header={<StackHeader title={t('about.title')} />} isScrollable={false}>
      <RowCardList
        items={licences.packages}
        getKey={(entry) => entry.name}
        renderRow={(entry) => (
          <ListRow
            title={formatPackageName(entry.name)}
            subtitle={entry.licence}
            onPress={() => showLicence(entry)}
          />
        )}
        header={<AboutHeader />}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={formatPackageName(selectedEntry.name)}
        onClose={() => setIsSheetVisible(false)}
      >
        <LicenceText {...selectedEntry} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.small, paddingVertical: SPACING.gap },
});
