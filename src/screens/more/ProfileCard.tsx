import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useFormatter } from '../../hooks/clock';
import { useProfile } from '../../hooks/profileQueries';

export function ProfileCard() {
  const { t } = useTranslation('more');
  const navigation = useNavigation();
  const { localize } = useFormatter();
  const { nickname, municipalityName, districtName } = useProfile();
  return (
    <Card className="gap-4">
      <View accessible className="flex-row items-center gap-4">
        <View className="size-16 items-center justify-center rounded-full bg-primary">
          <Icon glyph={UserRound} color="onPrimary" size={32} />
        </View>
        <View className="flex-1">
          <AppText variant="title">{nickname}</AppText>
          <AppText tone="textMuted">
            {t('residence', {
              municipality: localize(municipalityName),
              district: localize(districtName),
            })}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('rows.editProfile')}
          icon={Pencil}
          variant="secondary"
          className="max-w-full grow"
          onPress={() => navigation.navigate('EditProfile')}
        />
        <Button
          label={t('rows.memberCard')}
          icon={IdCard}
          variant="secondary"
          className="max-w-full grow"
          onPress={() => navigation.navigate('MemberCard')}
        />
      </View>
    </Card>
  );
}
