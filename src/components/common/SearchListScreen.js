import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../styles/tokens.js';
import { Screen } from './Screen.js';
import { SearchField } from './SearchField.js';

/** A pushed screen with a search field above a virtualized list that stays clear of the keyboard. */
export function SearchListScreen({ header, searchLabel, searchText, onSearch, ...listProps }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen header={header} isScrollable={false}>
        <View style={styles.search}>
          <SearchField label={searchLabel} value={searchText} onChangeText={onSearch} />
        </View>
        <FlatList
          {...listProps}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + SPACING.screen }]}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  search: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap },
  list: { flexGrow: 1, paddingHorizontal: SPACING.screen },
});
