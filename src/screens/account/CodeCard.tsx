import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { showToast } from '../../components/Toast';
import { useServices } from '../../hooks/services';
import { splitCode } from '../../models/accountCode';

interface CodeCardProps {
  label: string;
  code: string;
  caption: string;
}

export function CodeCard({ label, code, caption }: CodeCardProps) {
  const { t } = useTranslation('account');
  const { device } = useServices();

  function copyCode() {
    device.copyText(splitCode(code).join('-'));
    showToast(t('code.copied'));
  }

  return (
    <Card className="gap-3">
      <AppText role="heading" variant="heading" className="text-center">
        {label}
      </AppText>
      <View
        accessible
        role="group"
        // Spaces make a screen reader spell the code instead of pronouncing it.
        aria-label={`${label}: ${[...code].join(' ')}`}
        className="flex-row flex-wrap justify-center gap-y-1 rounded-control bg-primaryContainer px-2 py-4"
      >
        {splitCode(code).map((group, index) => (
          <AppText
            key={index}
            variant="figure"
            tone="primary"
            className="min-w-[40%] px-1 text-center"
          >
            {group}
          </AppText>
        ))}
      </View>
      <AppText tone="textMuted" className="text-center">
        {caption}
      </AppText>
      <Button label={t('code.copy')} icon={Copy} variant="secondary" onPress={copyCode} />
    </Card>
  );
}
