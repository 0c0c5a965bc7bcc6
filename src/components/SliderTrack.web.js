// The browser's own slider, which works with keys and screen readers. public/index.html draws it.
import { useEffect, useRef } from 'react';
import { colours, sizes } from '../constants/theme';

export function SliderTrack({
  label,
  valueText,
  value,
  min,
  max,
  step,
  disabled,
  bare = false,
  onChange,
  onCommit,
}) {
  const inputRef = useRef(null);
  const tint = disabled ? colours.disabled : colours.accent;

  // React's onChange is the DOM's "input". The DOM's "change" marks the end of a drag.
  useEffect(() => {
    const input = inputRef.current;
    const commit = () => onCommit(input.valueAsNumber);
    input.addEventListener('change', commit);
    return () => input.removeEventListener('change', commit);
  }, [onCommit]);

  return (
    <input
      ref={inputRef}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      value={value}
      min={min}
      max={max}
      step={step || 'any'}
      disabled={disabled}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{
        height: sizes.touch,
        '--thumb': bare ? colours.white : tint,
        '--track': bare ? 'transparent' : tint,
        '--rest': bare ? 'transparent' : colours.rule,
        '--filled': `${(100 * (value - min)) / (max - min)}%`,
      }}
    />
  );
}
