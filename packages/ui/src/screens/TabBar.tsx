import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconComponent } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { CountBadge } from '../content/Tag';
import { createStyles } from '../theme/ThemeProvider';
import { radii, sizes, spacing } from '../theme/tokens';

/** The width of an eight-letter label at font scale 1, with a margin. */
const UNSCALED_LABEL_WIDTH = 54;

export interface TabItem<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconComponent;
  badgeCount?: number;
}

interface TabBarProps<Key extends string> {
  tabs: readonly TabItem<Key>[];
  activeKey: Key;
  onSelect: (key: Key) => void;
}

export function TabBar<Key extends string>({ tabs, activeKey, onSelect }: TabBarProps<Key>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxLabelScale = Math.max(useWindowDimensions().width / tabs.length / UNSCALED_LABEL_WIDTH, 1);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ key, label, icon, badgeCount = 0 }) => {
        const isActive = key === activeKey;
        const color = isActive ? 'textPrimary' : 'textTertiary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
            aria-selected={isActive}
            onPress={() => onSelect(key)}
            style={styles.tab}
          >
            <Icon icon={icon} size={24} color={color} strokeWidth={isActive ? 2.1 : 1.75} />
            <Text
              variant="micro"
              weight={isActive ? 'semibold' : 'medium'}
              color={color}
              maxScale={maxLabelScale}
            >
              {label}
            </Text>
            {badgeCount > 0 && (
              <View style={styles.badge}>
                <CountBadge count={badgeCount} maxScale={1} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: 9,
    paddingBottom: spacing.xxs,
  },
  badge: {
    position: 'absolute',
    top: spacing.xxs,
    start: '55%',
    padding: 1.5,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
