import { useRef } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';

/**
 * A menu of `actions`: { icon, label, description, isDestructive, onPress }; falsy entries are skipped.
 * An action runs after the sheet has closed, so it may open a picker or another sheet.
 */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  const selectedActionRef = useRef(null);
  const selection = useAction(async () => {
    const action = selectedActionRef.current;
    selectedActionRef.current = null;
    await action?.onPress();
  });

  function selectAction(action) {
    selectedActionRef.current = action;
    onClose();
  }

  return (
    <Sheet {...sheetProps} onClose={onClose} onClosed={selection.run}>
      <View>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            label={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'error' : 'accent'}
            title={action.label}
            subtitle={action.description}
            trailing={null}
            onPress={() => selectAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
