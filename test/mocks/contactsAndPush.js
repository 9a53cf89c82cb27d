jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn(async () => []) },
  ContactField: { EMAILS: 'emails', PHONES: 'phones' },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
