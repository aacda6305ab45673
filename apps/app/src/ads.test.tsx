import { act, render, screen, waitFor } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';
import { App } from './App';
import { showAdChoices } from './platform/ads';
import { tap } from './testing/screens';

const mockAds = { imported: jest.fn(), initialize: jest.fn(), configure: jest.fn() };
const mockConsent = {
  gatherConsent: jest.fn(),
  getGdprApplies: jest.fn(),
  getPurposeConsents: jest.fn(),
  requestInfoUpdate: async () => ({ privacyOptionsRequirementStatus: 'REQUIRED' }),
  showPrivacyOptionsForm: jest.fn(),
};

jest.mock('react-native-google-mobile-ads', () => {
  mockAds.imported();
  const { createElement } = require('react');
  return {
    AdsConsent: mockConsent,
    AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
    MobileAds: () => ({ initialize: mockAds.initialize, setRequestConfiguration: mockAds.configure }),
    MaxAdContentRating: { G: 'G' },
    BannerAd: (props) => createElement('BannerAd', { ...props, testID: 'banner' }),
    BannerAdSize: { BANNER: 'BANNER' },
    TestIds: { BANNER: 'test-banner' },
  };
});

const ANYWHERE = { includeHiddenElements: true };
const banners = () => screen.queryAllByTestId('banner', ANYWHERE);

async function open({ canRequestAds = true, purposes = '11' } = {}) {
  const { get } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => (name === 'RNGoogleMobileAdsModule' ? {} : get(name)));
  mockConsent.gatherConsent.mockResolvedValue({ canRequestAds });
  mockConsent.getGdprApplies.mockResolvedValue(true);
  mockConsent.getPurposeConsents.mockResolvedValue(purposes);
  // This forgets the consent of the test before.
  await showAdChoices();
  jest.clearAllMocks();
}

async function showHome() {
  await render(<App />);
  await screen.findByText('No projects yet');
}

afterEach(() => jest.restoreAllMocks());

test('without the native module, as in Expo Go, the package is never loaded', async () => {
  await showHome();
  await tap('Settings');
  await screen.findByText('What leaves this device');
  expect([banners(), screen.queryByText('Ad privacy choices')]).toEqual([[], null]);
  expect(mockAds.imported).not.toHaveBeenCalled();
});

test('the request holds only the unit, the size and “not personalized”, and the slot opens once it loads', async () => {
  await open();
  await showHome();
  const { props } = await screen.findByTestId('banner');
  expect(props).toEqual({
    testID: 'banner',
    unitId: 'test-banner',
    size: 'BANNER',
    requestOptions: { requestNonPersonalizedAdsOnly: true },
    onAdLoaded: expect.any(Function),
    onAdFailedToLoad: expect.any(Function),
  });
  expect(mockAds.configure.mock.calls).toEqual([[{ maxAdContentRating: 'G' }]]);
  expect(screen.getByTestId('ad-slot')).toHaveStyle({ height: 0 });
  await act(async () => props.onAdLoaded());
  expect(screen.getByTestId('ad-slot')).not.toHaveStyle({ height: 0 });
});

test('when no ad loads, the slot is gone', async () => {
  await open();
  await showHome();
  const { props } = await screen.findByTestId('banner');
  await act(async () => props.onAdFailedToLoad(new Error('no fill')));
  expect(screen.queryByTestId('ad-slot')).toBeNull();
});

test.each([
  ['the form is not answered', { canRequestAds: false }],
  ['consent is refused', { purposes: '00' }],
])('when %s, the ad library is never started', async (_, answers) => {
  await open(answers);
  await showHome();
  await waitFor(() => expect(mockConsent.gatherConsent).toHaveBeenCalled());
  await tap('Settings');
  await tap(/^Ad privacy choices/);
  await waitFor(() => expect(mockConsent.showPrivacyOptionsForm).toHaveBeenCalled());
  expect([banners(), mockAds.initialize.mock.calls]).toEqual([[], []]);
});

test('offline there is none, and the tool picker tries again; an editor never has one', async () => {
  await open();
  mockConsent.gatherConsent.mockRejectedValueOnce(new Error('offline'));
  await showHome();
  expect(banners()).toEqual([]);
  await tap('New project');
  await screen.findByTestId('banner');
  await tap(/^Word Search: /);
  await screen.findByText('Try an example');
  expect(banners()).toEqual([]);
});
