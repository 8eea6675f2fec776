export { Icon, type IconComponent } from './base/Icon';
export { Divider, Row, Spacer, Stack } from './base/layout';
export { Text } from './base/Text';
export { Touchable } from './base/Touchable';
export { AttachmentCard } from './content/AttachmentCard';
export { Avatar, IconTile } from './content/Avatar';
export { getTintForKey } from './content/Avatar.model';
export { Card, CardRow, Section, SectionTitle } from './content/Card';
export { HighlightedText } from './content/HighlightedText';
export { ListRow } from './content/ListRow';
export { Logo } from './content/Logo';
export { SwipeableRow } from './content/SwipeableRow';
export { CountBadge, Tag } from './content/Tag';
export { Button } from './controls/Button';
export { Chip, FilterChips, type Option } from './controls/Chip';
export { FloatingButton } from './controls/FloatingButton';
export { IconButton } from './controls/IconButton';
export { SegmentedControl } from './controls/SegmentedControl';
export { Banner, type ButtonAction } from './feedback/Banner';
export { ProgressBar, Spinner, StrengthMeter } from './feedback/progress';
export { EmptyState, ErrorState, SkeletonRows } from './feedback/states';
export { CheckMark, RadioRow, SwitchRow } from './forms/choices';
export { Input } from './forms/Input';
export { PillField, SearchField } from './forms/SearchField';
export { FieldError, TextField, type TextFieldProps } from './forms/TextField';
export {
  ActionSheet,
  OptionSheet,
  SheetRow,
  type SheetAction,
  type SheetOption,
} from './overlays/ActionSheet';
export { useDialogs, type Dialogs } from './overlays/DialogProvider';
export { closeOpenSheets } from './overlays/openSheets';
export { Overlay } from './overlays/Overlay';
export { Sheet } from './overlays/Sheet';
export { useToast } from './overlays/Toast';
export { Header, SelectionHeader, TabHeader } from './screens/Header';
export { TabScene, useScreenInsets } from './screens/insets';
export { OfflineFrame } from './screens/OfflineFrame';
export { BottomBar, FormScreen, Screen, ScrollScreen } from './screens/Screen';
export { TabBar, type TabItem } from './screens/TabBar';
export { fonts } from './theme/fonts';
export { createStyles, ThemeProvider, useTheme, type ThemePreference } from './theme/ThemeProvider';
export {
  radii,
  sizes,
  spacing,
  themes,
  type ColorName,
  type ColorPair,
  type Theme,
  type TintName,
  type Tone,
} from './theme/tokens';
export { useFontScale, useIsLargeText, useTextStyle } from './theme/typography';
export { UiProvider } from './UiProvider';
