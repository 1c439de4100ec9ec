import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { createI18n } from '../../i18n';
import { Field } from './Field';

test('a screen reader says the error of a field', () => {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <Field label="Weight" error="Enter 20 to 300." />
    </I18nextProvider>,
  );
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter 20 to 300.');
});
