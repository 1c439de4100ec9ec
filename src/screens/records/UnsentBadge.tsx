import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { HealthRecord } from '../../models/records/healthRecord';

export function UnsentBadge({ status }: { status: HealthRecord['unsentStatus'] }) {
  const { t } = useTranslation('records');
  return (
    status && (
      <Badge label={t(`unsent.${status}`)} tone={status === 'waiting' ? 'warning' : 'danger'} />
    )
  );
}
