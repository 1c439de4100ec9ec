import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/errors';
import { showToast } from '../../components/Toast';
import { useClockValue } from '../../hooks/clock';
import { useServices } from '../../hooks/services';
import { normalizeCode } from '../../models/accountCode';
import { msPerMinute } from '../../models/dates';

/** Redeems a code. A lock belongs to one code, so `lockedMinutes` is zero while another is typed. */
export function useRedemption(typedCode: string) {
  const { t } = useTranslation('account');
  const { clock, transfer } = useServices();
  const [lock, setLock] = useState<{ code: string; endsAtMs: number }>();
  const mutation = useMutation({
    mutationFn: transfer.redeem,
    onSuccess: () => showToast(t('enter.success')),
    onError(error, { code }) {
      if (error instanceof ApiError && error.code === 'transfer_locked') {
        setLock({ code, endsAtMs: clock.now() + (error.retryAfterSeconds ?? 0) * 1000 });
      }
    },
  });
  const lockedMinutes = useClockValue(() =>
    lock?.code === normalizeCode(typedCode)
      ? Math.max(0, Math.ceil((lock.endsAtMs - clock.now()) / msPerMinute))
      : 0,
  );
  return { mutation, lockedMinutes };
}
