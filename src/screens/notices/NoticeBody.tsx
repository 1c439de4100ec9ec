import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking, Text, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Divider } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

const linkIcons = { phone: Phone, email: Mail, web: Globe };

function getLinkKind(url: string): keyof typeof linkIcons {
  if (url.startsWith('tel:')) {
    return 'phone';
  }
  return url.startsWith('mailto:') ? 'email' : 'web';
}

/** The text with its links. Each link is repeated as a row, which is large enough for a thumb. */
export function NoticeBody({ segments }: { segments: Schemas['NoticeSegment'][] }) {
  const { t } = useTranslation('notices');
  const opening = useMutation({ mutationFn: (url: string) => Linking.openURL(url) });
  const linkTextsByUrl = new Map(
    segments.flatMap(({ text, url }) => (url ? [[url, text] as const] : [])),
  );

  return (
    <>
      <AppText className="leading-[1.625rem]">
        {segments.map(({ text, url }, index) =>
          url ? (
            <Text
              key={index}
              role="link"
              className="text-primary underline"
              onPress={() => opening.mutate(url)}
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </AppText>
      {opening.isError && <Banner icon={CircleAlert} message={t('link.failed')} />}
      {linkTextsByUrl.size > 0 && (
        <View className="-mb-4">
          {[...linkTextsByUrl].map(([url, text]) => (
            <View key={url}>
              <Divider />
              <ListRow
                icon={linkIcons[getLinkKind(url)]}
                title={t(`link.${getLinkKind(url)}`)}
                subtitle={text}
                onPress={() => opening.mutate(url)}
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}
