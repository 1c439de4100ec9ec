import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../api/errors';
import { useFormatter } from '../hooks/clock';
import { useErrorText } from '../hooks/errorText';
import { useDeviceFlag, useServices } from '../hooks/services';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './Skeleton';

interface QueryResult {
  data: unknown;
  dataUpdatedAt: number;
  error: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** Stands in for a query that has no data: a skeleton, or the error with a retry button. */
export function QueryFallback({
  query,
  skeleton = <SkeletonRows />,
}: {
  query: QueryResult;
  skeleton?: ReactNode;
}) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  if (!query.error) {
    return skeleton;
  }
  return (
    <EmptyState
      icon={isConnectionError(query.error) ? WifiOff : CircleAlert}
      tone="warning"
      {...getErrorText(query.error)}
    >
      <Button
        label={t('tryAgain')}
        icon={RefreshCw}
        variant="secondary"
        isPending={query.isFetching}
        onPress={query.refetch}
      />
    </EmptyState>
  );
}

/** Tells that cached data is shown because it cannot be refreshed. Renders nothing otherwise. */
export function StaleDataBanner({
  query,
  updatedAt,
}: {
  query: QueryResult;
  /** The server's time of the data, shown instead of the time of the fetch. */
  updatedAt?: string;
}) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatInstant } = useFormatter();
  const isOnline = useDeviceFlag('isOnline');
  if (query.data === undefined || (isOnline && !query.error)) {
    return null;
  }
  const time = formatInstant(
    updatedAt ?? clock.convertSystemTime(query.dataUpdatedAt),
    'dayMonthTime',
  );
  return isOnline ? (
    <Banner icon={RefreshCw} message={t('stale.failed', { time })} onPress={query.refetch} />
  ) : (
    <Banner icon={WifiOff} message={t('stale.offline', { time })} />
  );
}
