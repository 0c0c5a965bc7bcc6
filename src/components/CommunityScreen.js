// The frame of a screen that shows server data.
import { OfflineBanner } from './OfflineBanner';
import { Screen } from './Screen';

export function CommunityScreen({ children, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <OfflineBanner />
      {children}
    </Screen>
  );
}
