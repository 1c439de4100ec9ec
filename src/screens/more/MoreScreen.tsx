import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../components/layout/TabScreen';

export function MoreScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.More')} />;
}
