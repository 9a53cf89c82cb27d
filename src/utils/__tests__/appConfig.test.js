import { readAppConfig } from '../appConfig';

test('a missing variable is named', () => {
  expect(() => readAppConfig({ FONDLY_FIREBASE_API_KEY: 'key' })).toThrow(
    'FONDLY_FIREBASE_PROJECT_ID',
  );
});
