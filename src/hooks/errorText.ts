import { useTranslation } from 'react-i18next';

import { ApiError, isConnectionError } from '../api/errors';

interface ErrorText {
  title: string;
  message: string;
}

/** Words the failures that any request can meet. A screen words its own refusals first. */
export function useErrorText(): (error: unknown) => ErrorText {
  const { t } = useTranslation();
  return error => {
    if (isConnectionError(error)) {
      return t('errors.connection', { returnObjects: true });
    }
    if (!(error instanceof ApiError)) {
      return t('errors.phone', { returnObjects: true });
    }
    switch (error.code) {
      case 'rate_limited':
        return {
          title: t('errors.tooManyTries.title'),
          message: t('errors.tooManyTries.message', {
            count: Math.ceil((error.retryAfterSeconds ?? 60) / 60),
          }),
        };
      case 'account_suspended':
        return t('errors.suspended', { returnObjects: true });
      case 'invalid_input':
        return t('errors.invalidInput', { returnObjects: true });
      case 'not_found':
        return t('errors.notFound', { returnObjects: true });
      default:
        return t('errors.server', { returnObjects: true });
    }
  };
}
