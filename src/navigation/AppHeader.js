// The white bar above every screen. It honours `title`, `headerLeft` and `headerRight`.
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from '../components/RoundButton';
import { colours, sizes, spacing, text } from '../constants/theme';

function AppHeader({ navigation, route, options, back }) {
  const { top, left, right } = useSafeAreaInsets();
  const backButton = back && (
    <RoundButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
  );
  const leading = options.headerLeft?.() ?? backButton;
  return (
    <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.row}>
        {leading}
        <Text
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={2}
          style={[styles.title, !leading && styles.alone]}
        >
          {options.title ?? route.name}
        </Text>
        {options.headerRight?.()}
      </View>
    </View>
  );
}

export const renderHeader = (props) => <AppHeader {...props} />;

const styles = StyleSheet.create({
  bar: { backgroundColor: colours.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: sizes.header,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.barRule,
  },
  title: { ...text.title, flex: 1 },
  alone: { marginLeft: spacing.sm },
});
