import { create } from 'zustand';
import { currentLocale, errorText } from '../../i18n';
import { lateModule } from '../lateModule';
import { ToastLayer } from './ToastLayer';

export interface ToastContent {
  message: string;
  title?: string;
  tone?: 'success' | 'danger' | 'info';
  onPress?: () => void;
}

const toaster = lateModule(() => import('./Toaster'));
const useLatest = create<{ toast?: ToastContent }>(() => ({}));

export const loadToaster = toaster.load;

export function showToast(toast: string | ToastContent): void {
  useLatest.setState({
    toast: typeof toast === 'string' ? { message: toast, tone: 'success' } : toast,
  });
  // Its code fails to arrive only with no connection, which the Offline banner already says.
  loadToaster().catch(() => useLatest.setState({ toast: undefined }));
}

export const showError = (error: unknown): void =>
  showToast({ message: errorText(error, currentLocale()), tone: 'danger' });

/** Mounted once, over everything. The live region has to exist before a toast does. */
export function ToastHost() {
  const Toaster = toaster.useModule()?.Toaster;
  const { toast } = useLatest();
  return <ToastLayer>{Toaster && toast && <Toaster toast={toast} />}</ToastLayer>;
}
