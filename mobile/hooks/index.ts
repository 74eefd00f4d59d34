export { useAuth, useSession } from '@/contexts/AuthContext';
export { useHasAccess, useMembership } from '@/contexts/MembershipContext';
export { useTheme } from '@/contexts/ThemeContext';
export { useToast } from '@/contexts/ToastContext';
export { useApi } from './useApi';
export { useApiForm, type ApiForm } from './useApiForm';
export { useApiMutation, type ApiMutation } from './useApiMutation';
export { useApiQuery } from './useApiQuery';
export { useAppNavigation, useRouteParams } from './useAppNavigation';
export { useDebouncedValue } from './useDebouncedValue';
export { useDisclosure } from './useDisclosure';
export { useDownload, useImageSource } from './useDownload';
export { useField, type FieldProps } from './useField';
export { useIsOnline } from './useIsOnline';
export { useIsWide } from './useIsWide';
export { useNow } from './useNow';
export { usePagedOptions } from './usePagedOptions';
export { useAllPages, usePagedQuery, type PagedQuery } from './usePagedQuery';
export { usePreference } from './usePreference';
export {
  usePendingAction,
  usePendingActions,
  useQueuedAction,
} from './useQueuedAction';
