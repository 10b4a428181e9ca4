import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.js';
import { Sheet } from './Sheet.js';

/** The sheet of a DatePicker adapter. `Calendar` takes `title`, `value`, `maximumDate` and `onChange`. */
export function DatePickerSheet({ Calendar, isVisible, title, value, maximumDate, onSelect, onClose }) {
  const { t } = useTranslation();
  const [editedDate, setEditedDate] = useState(null);
  const date = editedDate ?? value;

  function closeSheet() {
    setEditedDate(null);
    onClose();
  }

  function confirmDate() {
    if (!isVisible) return;
    closeSheet();
    onSelect(date);
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={closeSheet}>
      <Calendar title={title} value={date} maximumDate={maximumDate} onChange={setEditedDate} />
      <Button label={t('actions.done')} onPress={confirmDate} />
    </Sheet>
  );
}
