import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../hooks/clock';
import { useProfile } from '../../hooks/profileQueries';
import { formatParticipantNumber } from '../../models/participantNumber';
import { createQrPath } from '../../models/qrCode';

// A whole multiple of the 29 modules, so that their edges are sharp.
const qrSize = 232;

/** Black on white in every theme: many scanners cannot read an inverted code. */
function NumberQrCode({ digits }: { digits: string }) {
  const { t } = useTranslation('events');
  const { path, moduleCount } = createQrPath(digits);
  return (
    <View
      accessible
      role="img"
      aria-label={t('memberCard.qrCode')}
      className="rounded-card bg-white"
    >
      <Svg width={qrSize} height={qrSize} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}

export function MemberCardScreen() {
  const { t } = useTranslation(['events', 'common']);
  const { localize } = useFormatter();
  const { nickname, participantNumber, municipalityName, suspended } = useProfile();
  return (
    <StackScreen title={t('memberCard.title')}>
      {suspended && (
        <Banner icon={CircleAlert} {...t('common:errors.suspended', { returnObjects: true })} />
      )}
      <View className="overflow-hidden rounded-card bg-surface">
        <View accessible className="gap-1 bg-primary p-5">
          <AppText tone="onPrimary">
            {t('memberCard.issuer', { municipality: localize(municipalityName) })}
          </AppText>
          <AppText variant="title" tone="onPrimary">
            {nickname}
          </AppText>
        </View>
        <View className="items-center gap-3 px-3 py-5">
          <NumberQrCode digits={participantNumber} />
          <View
            accessible
            role="group"
            // Spaces make a screen reader say each digit.
            aria-label={`${t('memberCard.number')}: ${[...participantNumber].join(' ')}`}
            className="items-center"
          >
            <AppText tone="textMuted" className="text-center">
              {t('memberCard.number')}
            </AppText>
            <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
              {formatParticipantNumber(participantNumber)}
            </AppText>
          </View>
        </View>
      </View>
      <RowCard>
        <ListRow
          icon={Stethoscope}
          title={t('memberCard.use.title')}
          subtitle={t('memberCard.use.message')}
        />
        <ListRow
          icon={Sun}
          title={t('memberCard.brightness.title')}
          subtitle={t('memberCard.brightness.message')}
        />
      </RowCard>
    </StackScreen>
  );
}
