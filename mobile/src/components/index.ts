// By name, since `export *` would run every component, and its libraries, at the start.
export { AddToCalendar } from './AddToCalendar';
export { Badge } from './Badge';
export { BarChart } from './BarChart';
export { Button, IconButton, type ButtonProps } from './Button';
export { Callout } from './Callout';
export { Card, CardTitle } from './Card';
export { Chip, ChipChoice, ChipChoices, ChipGroup, ChipRail, type ChoiceProps } from './Chip';
export { ClockField } from './ClockField';
export { ConfirmButton } from './ConfirmButton';
export { ConfirmDialog } from './ConfirmDialog';
export { DateField } from './DateField';
export { EmptyState } from './EmptyState';
export { Fact } from './Fact';
export { Field, type FieldProps } from './Field';
export { Figure, FigureLine, FigureTile, FigureTiles } from './Figures';
export { FigureToCopy } from './FigureToCopy';
export { Frame, type FrameProps } from './Frame';
export { GuardedMap } from './GuardedMap';
export { Icon, IconTile, PAPER_ICONS, type IconName } from './Icon';
export { Column, Divider, Row } from './Layout';
export { ListScreen } from './ListScreen';
export { Menu, MenuRow, Summary } from './MenuRow';
export { MonthStepper } from './MonthStepper';
export { OptionChoice, OptionRow, SwitchRow } from './OptionRow';
export { PermissionNotice } from './PermissionNotice';
export { PlaceMap } from './PlaceMap';
export { ProgressBar } from './ProgressBar';
export { RangeFields } from './RangeFields';
export { Skeleton, StaleBanner, Unavailable } from './ReadStates';
export { ReadScreen, Screen, UnavailableScreen } from './Screen';
export { SearchBox, type Suggestion } from './SearchBox';
export { Section } from './Section';
export { Sheet } from './Sheet';
export { Text, inkOf, type Ink } from './Text';
export {
  FormCode,
  FormText,
  InputContext,
  TextField,
  type TextFieldProps,
  type Bound,
} from './TextField';
export { Toggle } from './Toggle';
export { Touchable, type TouchableProps } from './Touchable';
export { UnsavedGuard } from './UnsavedGuard';
export { UnsentLosses } from './UnsentLosses';
