import { useState } from 'react';

import { Button } from '../../src/components/Button';
import { TextField } from '../../src/components/form/TextField';
import { Sheet } from '../../src/components/Sheet';
import type { DatePickerProps } from '../../src/native/views';

export function StandInDatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  const [date, setDate] = useState(value);
  return (
    <Sheet isVisible title="System date picker" onClose={onDismiss}>
      <TextField label="YYYY-MM-DD" value={date} onChangeText={setDate} />
      <Button label="OK" onPress={() => onSelect(date)} />
    </Sheet>
  );
}
