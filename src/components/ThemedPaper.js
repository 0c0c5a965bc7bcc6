// Gives Paper's components the app's theme and icons.
import { PaperProvider } from 'react-native-paper';
import { paperTheme } from '../constants/theme';
import { Icon } from './Icon';

const settings = {
  icon: ({ name, size, color }) => <Icon name={name} size={size} colour={color} />,
};

export function ThemedPaper({ children }) {
  return (
    <PaperProvider theme={paperTheme} settings={settings}>
      {children}
    </PaperProvider>
  );
}
