import { Platform, Text } from 'react-native';

import { AppText } from '../../components/AppText';

const codeFont = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

/** A code for reading aloud or typing. Its digits are colored, which helps tell 0 from O and 1 from l. */
export function CodeText({ code }: { code: string }) {
  return (
    <AppText
      selectable
      variant="title"
      // A screen reader would otherwise read the code as words and large numbers.
      accessibilityLabel={code.split('').join(' ')}
      className="text-center"
      style={codeFont}
    >
      {code.split(/(\d+)/).map((part, index) =>
        /\d/.test(part) ? (
          <Text key={index} className="text-primary">
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}
