import Clock from 'lucide-react-native/icons/clock';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryState';
import { showToast } from '../../components/Toast';
import { useOwnMunicipality } from '../../hooks/accountQueries';
import { useFormatter } from '../../hooks/clock';
import { useProfile } from '../../hooks/profileQueries';
import { useServices } from '../../hooks/services';
import { formatParticipantNumber } from '../../models/participantNumber';

export function ContactCard() {
  const { t } = useTranslation('more');
  const { device } = useServices();
  const { localize } = useFormatter();
  const { participantNumber, municipalityName } = useProfile();
  const { query, municipality } = useOwnMunicipality();
  if (!query.data) {
    return <QueryFallback query={query} />;
  }

  /** Many phones have no mail app set up. */
  function openOrCopy(url: string, text: string) {
    Linking.openURL(url).catch(() => {
      device.copyText(text);
      showToast(t('contact.copied', { text }));
    });
  }

  const phone = municipality?.contactPhone;
  const email = municipality?.contactEmail;
  const hours = municipality && localize(municipality.contactHours);
  return (
    <RowCard>
      <ListRow
        icon={Landmark}
        title={localize(municipalityName)}
        subtitle={t('contact.municipality')}
      />
      {phone ? (
        <ListRow
          icon={Phone}
          title={phone}
          subtitle={t('contact.phone')}
          onPress={() => openOrCopy(toPhoneUrl(phone), phone)}
        />
      ) : null}
      {email ? (
        <ListRow
          icon={Mail}
          title={email}
          subtitle={t('contact.email')}
          onPress={() => openOrCopy(`mailto:${email}`, email)}
        />
      ) : null}
      {hours ? <ListRow icon={Clock} title={hours} subtitle={t('contact.hours')} /> : null}
      <ListRow
        icon={IdCard}
        title={formatParticipantNumber(participantNumber)}
        subtitle={t('contact.participantNumber')}
      />
    </RowCard>
  );
}

/** Takes the leading number only, because staff may add an extension after it. */
function toPhoneUrl(phone: string): string {
  const [number = ''] =
    phone
      .normalize('NFKC')
      .replace(/[\s()-]/g, '')
      .match(/\+?\d+/) ?? [];
  return `tel:${number}`;
}
