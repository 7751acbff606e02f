import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/lib/i18n/useFormatter';

const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;

/** Rounds down, so that free space just under the requirement never reads as enough. */
export function useFormatBytes(): (bytes: number) => string {
  const { t } = useTranslation('offline');
  const { formatNumber } = useFormatter();
  return (bytes) =>
    bytes < BYTES_PER_GIGABYTE
      ? t('megabytes', { value: formatNumber(Math.floor(bytes / BYTES_PER_MEGABYTE)) })
      : t('gigabytes', { value: formatNumber(bytes / BYTES_PER_GIGABYTE, 1) });
}
