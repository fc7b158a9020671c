import { configure } from '@testing-library/react-native';

// The screens wait for a real server, on machines that may be busy.
configure({ asyncUtilTimeout: 20_000 });
