import { useState } from 'react';

import { TextField } from '../../src/components/TextField';
import { combineDateAndTime, toTime } from '../../src/domain/reminders';
import { toLocalDate } from '../../src/domain/localDate';

/** Takes a typed time. Like the Android dialog, it does not enforce `minimum` and `maximum`. */
function Picker({ value, minimum, maximum, onChange }) {
  const [text, setText] = useState(() => toTime(value));

  function updateText(nextText) {
    setText(nextText);
    if (/^([01]\d|2[0-3]):[0-5]\d$/.test(nextText)) {
      onChange(combineDateAndTime(toLocalDate(value), nextText));
    }
  }

  return (
    <TextField
      label={`Time (${toTime(minimum)} to ${toTime(maximum)})`}
      variant="figure"
      value={text}
      onChangeText={updateText}
    />
  );
}

export function createFakeTimePicker({ isDialog = false } = {}) {
  return { isDialog, Picker };
}
