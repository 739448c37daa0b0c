import type { TFunction } from 'i18next';

import type { PrintJob, PrintJobError } from '@/types/printJob';
import { getLengthMm } from '@/utils/stripGeometry';

/** Returns the job's part, length and copy count, such as "Part 1 of 2 · 70 mm · 3 copies". */
export function describeJobSize(t: TFunction, job: PrintJob): string {
  const { partIndex, partCount, copyCount } = job;
  return [
    ...(partCount > 1 ? [t('printer.job.part', { partNumber: partIndex + 1, partCount })] : []),
    t('common.lengthMm', { lengthMm: getLengthMm(job.heightPx) }),
    ...(copyCount > 1 ? [t('printer.job.copies', { copyCount })] : []),
  ].join(' · ');
}

/** Returns the reason for a failure followed by the next step. */
export function describeError(t: TFunction, error: PrintJobError): string {
  return t('printer.errorWithAdvice', {
    reason: t(`printerErrors.${error}.reason`),
    advice: t(`printerErrors.${error}.advice`),
  });
}
