import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/common/Chip.js';
import { Field } from '../../components/common/Field.js';
import { InputBox } from '../../components/common/InputBox.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { foldText } from '../../services/foldText.js';
import { listRoomNames } from '../../services/products/products.js';

const COMMON_ROOM_KEYS = ['kitchen', 'laundry', 'bathroom'];

/** Offers the home's rooms and a few common ones as chips, and takes any other as text. */
export function RoomField({ control, translateError }) {
  const { t } = useTranslation('products');
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'room' });
  const { data: usedRooms = [] } = useServiceQuery(listRoomNames, [], { topics: ['products'] });
  const [isTyping, setIsTyping] = useState(false);
  const commonRooms = COMMON_ROOM_KEYS.map((key) => t(`rooms.${key}`));
  const rooms = [
    ...usedRooms,
    ...commonRooms.filter((room) => !usedRooms.map(foldText).includes(foldText(room))),
  ];

  function selectRoom(room) {
    onChange(!isTyping && value === room ? '' : room);
    setIsTyping(false);
  }

  function toggleTyping() {
    onChange('');
    setIsTyping(!isTyping);
  }

  return (
    <Field label={t('fields.room')} error={fieldState.error && translateError(fieldState.error.message)}>
      <ChipGroup label={t('fields.room')}>
        {rooms.map((room) => (
          <Chip
            key={room}
            label={room}
            isSelected={!isTyping && value === room}
            onPress={() => selectRoom(room)}
          />
        ))}
        <Chip label={t('rooms.other')} isSelected={isTyping} onPress={toggleTyping} />
      </ChipGroup>
      {isTyping && (
        <InputBox
          ref={ref}
          autoFocus
          label={t('fields.roomName')}
          placeholder={t('fields.roomName')}
          value={value}
          hasError={fieldState.invalid}
          onChangeText={onChange}
        />
      )}
    </Field>
  );
}
