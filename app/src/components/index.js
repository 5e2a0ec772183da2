export { Button } from './controls/Button';
export { Chip, ChipRow, Chips } from './controls/Chips';
export { IconButton } from './controls/IconButton';
export { Tick } from './controls/Tick';
export { Touchable } from './controls/Touchable';
export { Calendar } from './dates/Calendar';
export { DayField, DayRangeField, DayTimeField } from './dates/DayField';
export { Badge, StatusBadge } from './display/Badge';
export { BarChart } from './display/BarChart';
export { Facts } from './display/Facts';
export { IconText, IconTile, ListRow, RecordCard } from './display/ListRow';
export { ProgressBar } from './display/ProgressBar';
export { Rating, Stars } from './display/Stars';
export { StatTile } from './display/StatTile';
export { Stepper, Timeline } from './display/Steps';
export { EmptyState, ErrorState } from './feedback/EmptyState';
export { Loaded } from './feedback/Loaded';
export { Notice } from './feedback/Notice';
export { Skeleton } from './feedback/Skeleton';
export { useLazyModule } from './feedback/useLazyModule';
export { ChipsField, ChoiceField, StarsField, SwitchField } from './fields/choices';
export { Field, formField } from './fields/Field';
export { Input } from './fields/Input';
export { MoreOptions } from './fields/MoreOptions';
export { NumberField, NumberInput } from './fields/NumberField';
export { CountryField, CurrencyField, PortField, UnitField, usePortName } from './fields/pickers';
export { QuantityStepper } from './fields/QuantityStepper';
export { SearchField, useSearch } from './fields/SearchField';
export { SelectField } from './fields/SelectField';
export { PasswordField, TextField } from './fields/TextField';
export { useInputColumn } from './fields/useInputColumn';
export { ActionBar } from './layout/ActionBar';
export { Card, ListCard, Section } from './layout/Card';
export { FORM_LIST_PROPS, FormScrollView } from './layout/FormScrollView';
export { LoadedScreen } from './layout/LoadedScreen';
export { Screen } from './layout/Screen';
export { ScreenContext } from './layout/ScreenContext';
export { Columns, Divider, Grid, Row, Stack, Toolbar } from './layout/Stack';
export { useBreakpointValue, useIsDesk, useIsPhone, useIsSmallPhone, useIsWideDesk } from './layout/breakpoints';
export { RecordList } from './lists/RecordList';
export { Table } from './lists/Table';
export { confirm } from './overlays/confirm';
export { ConfirmHost } from './overlays/ConfirmHost';
export { OverflowMenu } from './overlays/OverflowMenu';
export { Sheet } from './overlays/Sheet';
export { toast } from './overlays/toast';
export { ModalToastHost, ToastHost } from './overlays/ToastHost';
export { useModalDismissal } from './overlays/useModalDismissal';
export { WindowInsetsProvider } from './overlays/windowInsets';
export {
  ageText,
  amountText,
  dayRangeText,
  dayText,
  deviceToday,
  joinFacts,
  joinLines,
  moneyText,
  numberText,
  quantityText,
  shortDayText,
  timeText,
  unitText,
} from './text/format';
export { Icon } from './text/Icon';
export { Logo } from './text/Logo';
export { Money } from './text/Money';
export { Text } from './text/Text';
