// Asks for the name of a brush or a layer.
import { useState } from 'react';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Field } from '../../../components/Field';

/** `problemOf(name)` says why a name cannot be used, or gives null. */
export function NameDialog({ title, initialName = '', problemOf, onSave, onClose }) {
  const [name, setName] = useState(initialName);
  const [wasTried, setWasTried] = useState(false);
  const problem = problemOf(name);
  const save = () => {
    setWasTried(true);
    if (problem) return;
    onSave(name.trim());
    onClose();
  };
  return (
    <ConfirmDialog visible title={title} confirmLabel="Save" onConfirm={save} onCancel={onClose}>
      <Field
        autoFocus
        selectTextOnFocus
        label="Name"
        returnKeyType="done"
        value={name}
        error={wasTried ? problem : null}
        onChangeText={setName}
        onSubmitEditing={save}
      />
    </ConfirmDialog>
  );
}
