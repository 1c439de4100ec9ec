import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShareIcon from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Linking, Share, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { showToast } from '../../components/Toast';
import { useFormatter, useToday } from '../../hooks/clock';
import { useServices } from '../../hooks/services';
import { CodeText } from './CodeText';

interface GiftCodeCardProps {
  title: string;
  giftCode: Schemas['GiftCode'];
}

export function GiftCodeCard({ title, giftCode: { code, expiresOn } }: GiftCodeCardProps) {
  const { t } = useTranslation('exchange');
  const { device } = useServices();
  const { formatDate } = useFormatter();
  const today = useToday();
  const isLink = code.startsWith('https://');

  /** Also the fallback when the phone cannot share or open the code. */
  function copyCode() {
    device.copyText(code);
    showToast(t('code.copied'));
  }

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {expiresOn !== undefined && (
          <Badge
            tone={expiresOn < today ? 'danger' : 'warning'}
            label={t(expiresOn < today ? 'code.expired' : 'code.useBy', {
              date: formatDate(expiresOn, 'full'),
            })}
          />
        )}
      </View>
      <View className="rounded-control bg-background px-3 py-5">
        {isLink ? <AppText selectable>{code}</AppText> : <CodeText code={code} />}
      </View>
      {isLink && (
        <Button
          label={t('code.open')}
          icon={ExternalLink}
          onPress={() => Linking.openURL(code).catch(copyCode)}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('code.copy')}
          icon={Copy}
          variant={isLink ? 'secondary' : 'primary'}
          className="grow"
          onPress={copyCode}
        />
        <Button
          label={t('code.share')}
          icon={ShareIcon}
          variant="secondary"
          className="grow"
          onPress={() => Share.share({ message: code }).catch(copyCode)}
        />
      </View>
    </Card>
  );
}
