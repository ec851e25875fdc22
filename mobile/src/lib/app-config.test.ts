import createConfig from '../../app.config';

const RELEASE_ENVIRONMENT = {
  API_URL: 'https://api.example.com/',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
};

function setEnvironment(variables: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...variables });
}

afterEach(() => jest.restoreAllMocks());

it('takes the API address from the environment, without its trailing slash', () => {
  setEnvironment(RELEASE_ENVIRONMENT);

  expect(createConfig().extra?.apiUrl).toBe('https://api.example.com');
});

it('names the variables that a release build lacks', () => {
  setEnvironment({ GOOGLE_MAPS_IOS_API_KEY: 'ios-key' });

  expect(createConfig).toThrow('A release build needs API_URL, GOOGLE_MAPS_ANDROID_API_KEY.');
});

it('refuses an unencrypted API address in a release build', () => {
  setEnvironment({ ...RELEASE_ENVIRONMENT, API_URL: 'http://api.example.com' });

  expect(createConfig).toThrow('needs an https API_URL');
});

it('needs no map keys in a development build', () => {
  setEnvironment({ APP_VARIANT: 'development' });

  expect(createConfig).not.toThrow();
});
