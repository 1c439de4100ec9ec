import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { useFormatter } from '../../hooks/clock';

export function TermsText({ terms }: { terms: Schemas['Terms'] }) {
  const { localize } = useFormatter();
  return (
    <View className="gap-4">
      {localize(terms.body)
        .split(/\n\s*\n/)
        .map((paragraph, index) => (
          <AppText key={index}>{paragraph}</AppText>
        ))}
    </View>
  );
}
