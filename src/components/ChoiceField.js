// A labelled choice of one among a few, with the chosen one explained below.
import { ChoiceChip } from './ChoiceChip';
import { FormPart } from './FormPart';
import { Row } from './Row';

/** `looks` maps each value to its `{ label, icon, hint }`. */
export function ChoiceField({ label, looks, value, onChange }) {
  return (
    <FormPart label={label} hint={looks[value].hint}>
      <Row wrap>
        {Object.entries(looks).map(([choice, look]) => (
          <ChoiceChip
            key={choice}
            label={look.label}
            icon={look.icon}
            selected={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </Row>
    </FormPart>
  );
}
