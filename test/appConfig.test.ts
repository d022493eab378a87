import getAppConfig from '../app.config';

function setEnvironment(variables: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'development', ...variables });
}

afterEach(() => jest.restoreAllMocks());

test.each<Record<string, string>>([
  { NODE_ENV: 'production' },
  { EAS_BUILD_PROFILE: 'preview' },
  { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: 'api.example.com' },
])('a release build with %j fails and names the variable', (variables) => {
  setEnvironment(variables);

  expect(getAppConfig).toThrow('Invalid EXPO_PUBLIC_API_URL');
});

test('a development build needs no server address', () => {
  setEnvironment({ EAS_BUILD_PROFILE: 'development' });

  expect(getAppConfig).not.toThrow();
});
