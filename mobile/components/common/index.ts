export { TONE_CLASSES, type Tone } from '@/theme/tones';
export { Avatar } from './Avatar';
export { Badge, CountBadge, type BadgeProps } from './Badge';
export { BarChart } from './BarChart';
export { Button, ButtonRow, type Action } from './Button';
export { Card, FormCard } from './Card';
export { DetailRow, Divider, ValueRow } from './DetailRow';
export { ChoiceField, SwitchField, WeekdaysField } from './fields/ChoiceFields';
export { DateField, TimeField } from './fields/DateTimeFields';
export { DateTimeInput } from './fields/DateTimeInput';
export { FieldFrame } from './fields/FieldFrame';
export {
  MultiSelectField,
  SelectField,
  SelectInput,
  type SelectOptions,
} from './fields/SelectField';
export { StepperField } from './fields/StepperField';
export { MoneyField, NumberField, TextField } from './fields/TextField';
export { ExpandableList } from './ExpandableList';
export { Figure } from './Figure';
export { FilterPill } from './FilterPill';
export { FormScreen } from './FormScreen';
export { Grid } from './Grid';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { MenuGroup, MenuRow } from './Menu';
export { FormError, Notice } from './Notice';
export { PagedList, VirtualList } from './PagedList';
export { Pill, PillRow, PillTabs, type PillOption } from './Pills';
export { ProgressBar } from './ProgressBar';
export { QueryScreen } from './QueryScreen';
export { RetryNotice } from './RetryNotice';
export { RowCard } from './RowCard';
export { Screen } from './Screen';
export { SearchBox } from './SearchBox';
export { Section } from './Section';
export { SplitView } from './SplitView';
export {
  EmptyState,
  ErrorState,
  LoadingState,
  QueryView,
  type EmptyStateProps,
  type QueryState,
} from './States';
export { Text } from './Text';
export { Tile } from './Tile';
export { Checkbox, Switch } from './Toggles';
export { Touchable } from './Touchable';
export { TrailingRow } from './TrailingRow';
export { WeekSwitcher } from './WeekSwitcher';
