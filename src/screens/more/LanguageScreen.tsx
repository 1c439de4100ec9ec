import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChoiceList } from '../../components/form/ChoiceList';
import { StackScreen } from '../../components/layout/StackScreen';
import { useServices } from '../../hooks/services';

const languages = ['system', 'ja', 'en'] as const;

export function LanguageScreen() {
  const { t } = useTranslation('more');
  const { preferences } = useServices();
  return (
    <StackScreen title={t('language.title')}>
      <Card className="gap-3">
        <ChoiceList
          label={t('language.title')}
          choices={languages.map(value => ({ value, label: t(`language.choices.${value}`) }))}
          value={useStore(preferences).language}
          onChange={language => preferences.update({ language })}
        />
        <AppText variant="caption" tone="textMuted">
          {t('language.note')}
        </AppText>
      </Card>
    </StackScreen>
  );
}
