import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { StackScreen } from '../../components/layout/StackScreen';
import { QueryFallback } from '../../components/QueryState';
import { useOwnMunicipality } from '../../hooks/accountQueries';
import { AppText } from '../../components/AppText';
import { TermsText } from '../profile/TermsText';

export function TermsScreen() {
  const { t } = useTranslation('more');
  const { query, municipality } = useOwnMunicipality();
  return (
    <StackScreen title={t('terms.title')}>
      {query.data ? (
        <Card>
          {municipality ? (
            <TermsText terms={municipality.terms} />
          ) : (
            <AppText>{t('terms.unavailable')}</AppText>
          )}
        </Card>
      ) : (
        <QueryFallback query={query} />
      )}
    </StackScreen>
  );
}
