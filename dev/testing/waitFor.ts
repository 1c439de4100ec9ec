import { configure } from '@testing-library/react-native';

// Tests wait for real HTTP responses, which a busy machine delays beyond the default of 1 second.
configure({ asyncUtilTimeout: 15_000 });

export { waitFor } from '@testing-library/react-native';
