import { configure } from '@testing-library/react-native';

// The screens wait for a real server, on machines that may be busy.
configure({ asyncUtilTimeout: 60_000 });

// Its replies change state whenever they arrive, as on a phone, and not inside `act`.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
