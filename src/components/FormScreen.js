// A screen that is one form: fields that scroll, above a button that stays in reach.
import { ActionBar } from './ActionBar';
import { Column } from './Column';
import { CommunityScreen } from './CommunityScreen';
import { LeaveQuestion } from './LeaveQuestion';
import { OnlineOnly } from './OnlineOnly';
import { PillButton } from './PillButton';

/** `form` comes from useForm. `status` shows above the button. */
export function FormScreen({ form, submitLabel, isReady = true, status, children }) {
  // The field at fault may have scrolled out of sight.
  const hasErrors = Object.keys(form.errors).length > 0;
  return (
    <CommunityScreen>
      <Column>{children}</Column>
      <ActionBar failure={hasErrors ? 'Check the marked fields' : form.failure}>
        {status}
        <OnlineOnly>
          <PillButton
            label={submitLabel}
            disabled={!isReady}
            loading={form.isSending}
            onPress={form.submit}
          />
        </OnlineOnly>
      </ActionBar>
      <LeaveQuestion isUnsaved={form.isUnsaved} />
    </CommunityScreen>
  );
}
