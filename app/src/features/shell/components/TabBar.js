import { BlurView } from 'expo-blur';
import { Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../shared/components/Icon';
import { Tappable } from '../../../shared/components/Tappable';
import { Text } from '../../../shared/components/Text';
import { haptics } from '../../../shared/haptics';
import { useSpring } from '../../../shared/hooks/useSpring';
import { fonts, makeStyles, radius, space, useTheme } from '../../../shared/theme';

export const TAB_BAR_HEIGHT = 65;
const MAX_WIDTH = 520;
const CORNER = 30;

// iOS has no trait for the tab roles: VoiceOver expects buttons inside a tab bar.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });
const TAB_LIST_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});

const TABS = [
  { name: 'path', title: 'Path', icon: 'map' },
  { name: 'talk', title: 'Talk', icon: 'chatbubbles' },
  { name: 'practice', title: 'Practice', icon: 'barbell' },
  { name: 'friends', title: 'Friends', icon: 'people' },
  { name: 'profile', title: 'Profile', icon: 'person' },
];

/** How far the bar floats above the foot of the window. */
export const useTabBarLift = () => Math.max(useSafeAreaInsets().bottom, space.md);

function Tab({ title, icon, active, onPress }) {
  const styles = useStyles();
  const color = active ? 'action' : 'quiet';

  return (
    <Tappable
      role={TAB_ROLE}
      aria-label={title}
      aria-selected={active}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={active ? icon : `${icon}-outline`} size={24} color={color} />
      <Text
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={[styles.title, active && styles.activeTitle]}
      >
        {title}
      </Text>
    </Tappable>
  );
}

/** The floating pill of tabs, with an underline that springs to the open one. */
export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const { dark } = useTheme();
  const bottom = useTabBarLift();
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width * 0.92);

  const tabs = TABS.filter(({ name }) => state.routeNames.includes(name));
  const activeIndex = tabs.findIndex(({ name }) => name === state.routes[state.index].name);
  const tabWidth = (width - 2 * space.sm) / tabs.length;
  const translateX = useSpring(activeIndex * tabWidth, { bounciness: 6 });

  function open(name) {
    const target = state.routes.find((route) => route.name === name).key;
    // Lets a list scroll to its top when its own tab is pressed again.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    haptics.tap();
    navigation.navigate(name);
  }

  return (
    <View role="navigation" style={[styles.bar, { bottom, width }]}>
      <BlurView
        intensity={60}
        tint={dark ? 'dark' : 'light'}
        style={[StyleSheet.absoluteFill, styles.blur]}
      />
      <View style={[StyleSheet.absoluteFill, styles.glass]} />
      <Animated.View style={[styles.slider, { width: tabWidth, transform: [{ translateX }] }]}>
        <View style={styles.underline} />
      </Animated.View>
      <View {...TAB_LIST_PROPS} style={styles.tabs}>
        {tabs.map(({ name, ...tab }, index) => (
          <Tab key={name} {...tab} active={index === activeIndex} onPress={() => open(name)} />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    zIndex: 1,
    alignSelf: 'center',
    height: TAB_BAR_HEIGHT,
    borderRadius: CORNER,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  blur: { borderRadius: CORNER, overflow: 'hidden' },
  glass: {
    borderRadius: CORNER,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.glass,
  },
  tabs: { flex: 1, flexDirection: 'row', paddingHorizontal: space.sm },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingBottom: 2,
    borderRadius: radius.lg,
  },
  title: { fontSize: 11, lineHeight: 14 },
  activeTitle: { fontFamily: fonts.bold },
  slider: { position: 'absolute', left: space.sm, bottom: 6, alignItems: 'center' },
  underline: { width: 30, height: 3, borderRadius: radius.pill, backgroundColor: colors.action },
}));
