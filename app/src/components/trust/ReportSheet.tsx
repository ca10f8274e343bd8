import { useDeferredCode } from '../useLateModule';
import type { ReportSheetProps } from './ReportForm';

/** Loads the form's code when the sheet is first opened. */
export function ReportSheet(props: ReportSheetProps) {
  const deferred = useDeferredCode(props.open, props.onClose);
  return deferred ? <deferred.ReportForm {...props} /> : null;
}
