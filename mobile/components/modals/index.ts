export { ActionSheet, type SheetAction } from './ActionSheet';
export { ConfirmDialog } from './ConfirmDialog';
export { DeleteButton } from './DeleteButton';
export { Dialog } from './Dialog';
export { FormSheet } from './FormSheet';
export { LeaveGuard } from './LeaveGuard';
export { OptionPicker, type Option } from './OptionPicker';
export { ReasonDialog } from './ReasonDialog';
export { Sheet } from './Sheet';
