// Picks a day from today on, with the browser's own calendar.
import { colours, radii, sizes, spacing, text } from '../../../constants/theme';

const style = {
  ...text.body,
  lineHeight: 'normal',
  minHeight: sizes.touch,
  padding: `0 ${spacing.lg}px`,
  border: `1px solid ${colours.fieldBorder}`,
  borderRadius: radii.sm,
  backgroundColor: colours.card,
};

// The input speaks in local days, where toISOString would give UTC's.
const toInputDay = (day) =>
  new Date(day.getTime() - day.getTimezoneOffset() * 60000).toISOString().slice(0, 10);

/** `onChange` gets null while the day is incomplete. */
export function DayPicker({ label, day, onChange }) {
  function readDay({ target }) {
    const typed = new Date(`${target.value}T12:00`);
    onChange(Number.isNaN(typed.getTime()) ? null : typed);
  }
  return (
    <input
      type="date"
      aria-label={label}
      min={toInputDay(new Date())}
      max="9998-12-31"
      defaultValue={day ? toInputDay(day) : ''}
      style={style}
      onChange={readDay}
    />
  );
}
